/** Text limits count UTF-16 code units, as Firestore's rules do. */
export const LIMITS = {
  calendarNameLength: 40,
  displayNameLength: 40,
  eventTitleLength: 120,
  eventLocationLength: 200,
  eventNotesLength: 5000,
  rruleLength: 1000,
  sourceUidLength: 500,
  timeZoneLength: 64,
  exdateCount: 5000,
  reminderCount: 5,
  reminderMinutes: 40_320,
  repeatCount: 999,
  memberCount: 50,
} as const;
