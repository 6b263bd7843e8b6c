/** Mounted for as long as a user with a profile is signed in. */
const SwipeSender = () => null;

export default SwipeSender;
