const PayoutDestination = () => null;

export default PayoutDestination;
