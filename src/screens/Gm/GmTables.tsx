const GmTables = () => null;

export default GmTables;
