const MoveSession = () => null;

export default MoveSession;
