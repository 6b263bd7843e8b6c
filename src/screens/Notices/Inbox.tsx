const Inbox = () => null;

export default Inbox;
