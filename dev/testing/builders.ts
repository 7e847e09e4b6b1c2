export { buildCalendar, buildEvent } from '../sample-data/builders';
