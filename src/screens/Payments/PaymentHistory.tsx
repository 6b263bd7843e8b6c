const PaymentHistory = () => null;

export default PaymentHistory;
