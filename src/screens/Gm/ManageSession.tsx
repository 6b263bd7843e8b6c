const ManageSession = () => null;

export default ManageSession;
