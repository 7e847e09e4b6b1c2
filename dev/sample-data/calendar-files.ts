/** A VEVENT with the given content lines. */
export function buildIcsEvent(...lines: string[]): string {
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

/** An iCalendar file with the given content lines and components. */
export function buildIcsFile(parts: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts, 'END:VCALENDAR', ''].join('\r\n');
}

const FIRST_START = Date.UTC(2020, 0, 1, 14);
const HOUR = 3_600_000;
const DAY_COUNT = 8 * 365;

/** Coprime with `DAY_COUNT`, so that the events of any file spread over all eight years. */
const DAY_STRIDE = 37;

function formatDateTime(instant: number): string {
  return new Date(instant).toISOString().slice(0, 19).replace(/[-:]/g, '');
}

/** Of 20 events, one is a series with a deleted occurrence, three are all-day, and the rest are in UTC. */
function listScheduleLines(index: number): string[] {
  const start = FIRST_START + (((index * DAY_STRIDE) % DAY_COUNT) * 24 + (index % 9)) * HOUR;
  const formatTime = (hourCount: number): string => formatDateTime(start + hourCount * HOUR);
  if (index % 20 === 0) {
    return [
      `DTSTART;TZID=America/New_York:${formatTime(0)}`,
      `DTEND;TZID=America/New_York:${formatTime(1)}`,
      index % 40 === 0 ? 'RRULE:FREQ=WEEKLY' : `RRULE:FREQ=WEEKLY;UNTIL=${formatTime(2000)}Z`,
      `EXDATE;TZID=America/New_York:${formatTime(168)}`,
    ];
  }
  if (index % 20 <= 3) {
    return [
      `DTSTART;VALUE=DATE:${formatTime(0).slice(0, 8)}`,
      `DTEND;VALUE=DATE:${formatTime(24).slice(0, 8)}`,
    ];
  }
  return [`DTSTART:${formatTime(0)}Z`, `DTEND:${formatTime(1)}Z`];
}

const ALARM_LINES = [
  'BEGIN:VALARM',
  'ACTION:DISPLAY',
  'DESCRIPTION:Reminder',
  'TRIGGER:-P0DT0H30M0S',
  'END:VALARM',
];

/** A file of `eventCount` events with the properties that Google Calendar exports. */
export function generateIcsFile(eventCount: number): string {
  const events = Array.from({ length: eventCount }, (_, index) =>
    buildIcsEvent(
      ...listScheduleLines(index),
      'DTSTAMP:20270101T120000Z',
      `UID:${String(index).padStart(26, '0')}@example.com`,
      `CREATED:${formatDateTime(FIRST_START + index * HOUR)}Z`,
      `DESCRIPTION:${index % 3 === 0 ? 'Park behind the hall.\\nBring bread\\, dates and lentil soup for twe\r\n lve people.' : ''}`,
      `LAST-MODIFIED:${formatDateTime(FIRST_START + index * HOUR)}Z`,
      `LOCATION:${index % 2 === 0 ? 'St Mark’s Church' : ''}`,
      'SEQUENCE:0',
      'STATUS:CONFIRMED',
      `SUMMARY:Hymns class ${index + 1}`,
      'TRANSP:OPAQUE',
      ...(index % 4 === 0 ? ALARM_LINES : []),
    ),
  );
  return buildIcsFile([
    'PRODID:-//Google Inc//Google Calendar 70.9054//EN',
    'X-WR-CALNAME:Parish',
    ...events,
  ]);
}

/** Three importable events, one of them in an unknown zone, and two that are skipped. */
export const SCHOOL_ICS_FILE = buildIcsFile([
  'X-WR-CALNAME:School',
  buildIcsEvent('UID:1', 'SUMMARY:Science fair', 'DTSTART:20270130T190000Z', 'DURATION:PT2H'),
  buildIcsEvent('UID:2', 'SUMMARY:Winter break', 'DTSTART:20270215', 'DTEND:20270220'),
  buildIcsEvent('UID:3', 'SUMMARY:Parents’ evening', 'DTSTART;TZID=Campus:20270204T180000'),
  buildIcsEvent('UID:4', 'SUMMARY:Lesson bell', 'DTSTART:20270201T080000', 'RRULE:FREQ=HOURLY'),
  buildIcsEvent('UID:5', 'SUMMARY:Museum trip', 'DTSTART:20270210', 'STATUS:CANCELLED'),
]);
