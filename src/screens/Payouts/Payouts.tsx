const Payouts = () => null;

export default Payouts;
