const EditProfile = () => null;

export default EditProfile;
