const ReportProblem = () => null;

export default ReportProblem;
