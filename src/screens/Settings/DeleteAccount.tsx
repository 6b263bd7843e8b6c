const DeleteAccount = () => null;

export default DeleteAccount;
