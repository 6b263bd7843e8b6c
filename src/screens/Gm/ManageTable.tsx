const ManageTable = () => null;

export default ManageTable;
