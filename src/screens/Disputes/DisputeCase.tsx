const DisputeCase = () => null;

export default DisputeCase;
