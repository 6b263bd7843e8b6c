const MyTables = () => null;

export default MyTables;
