const TableMap = () => null;

export default TableMap;
