const CalendarFeed = () => null;

export default CalendarFeed;
