const Discover = () => null;

export default Discover;
