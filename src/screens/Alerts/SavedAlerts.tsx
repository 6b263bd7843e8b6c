const SavedAlerts = () => null;

export default SavedAlerts;
