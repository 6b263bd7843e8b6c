const BlockedPeople = () => null;

export default BlockedPeople;
