const Questions = () => null;

export default Questions;
