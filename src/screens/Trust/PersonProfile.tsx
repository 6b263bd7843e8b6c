const PersonProfile = () => null;

export default PersonProfile;
