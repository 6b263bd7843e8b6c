const FileReport = () => null;

export default FileReport;
