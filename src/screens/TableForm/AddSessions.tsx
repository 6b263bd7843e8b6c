const AddSessions = () => null;

export default AddSessions;
