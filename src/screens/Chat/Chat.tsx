const Chat = () => null;

export default Chat;
