const TableForm = () => null;

export default TableForm;
