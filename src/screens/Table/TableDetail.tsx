const TableDetail = () => null;

export default TableDetail;
