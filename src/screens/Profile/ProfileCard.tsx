const ProfileCard = () => null;

export default ProfileCard;
