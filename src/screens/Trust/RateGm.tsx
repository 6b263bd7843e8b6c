const RateGm = () => null;

export default RateGm;
