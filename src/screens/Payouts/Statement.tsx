const Statement = () => null;

export default Statement;
