const Checkout = () => null;

export default Checkout;
