rules_version = '2';

// The limits repeat contracts/limits.ts; the rules tests compare the two at each boundary.
// A path without a match block is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isMember(calendar) {
      return request.auth != null && request.auth.uid in calendar.memberUids;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isRequiredText(value, maxLength) {
      return value is string && value.size() <= maxLength && value.trim() != '';
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    // Rules cannot iterate, so the items are matched as one string. split() restores the list only
    // if every item is a string without a comma.
    function isListOf(value, itemPattern, maxCount) {
      return value == [] || (value is list
        && value.size() <= maxCount
        && value.join(',').matches(itemPattern + '(,' + itemPattern + ')*')
        && value.join(',').split(',') == value);
    }

    function getIdPattern() {
      return '[A-Za-z0-9][A-Za-z0-9_-]{0,127}';
    }

    function getDatePattern() {
      return '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
    }

    function getWallTimePattern() {
      return getDatePattern() + 'T([01][0-9]|2[0-3]):[0-5][0-9]';
    }

    // The callable updateDisplayName creates the profile, so the ID token of a deleted account
    // cannot bring it back.
    match /users/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && changesOnly(['mutedCalendarIds'])
        && isListOf(request.resource.data.mutedCalendarIds, getIdPattern(), 1000);
    }

    match /calendars/{calendarId} {
      function getCalendar() {
        return get(/databases/$(database)/documents/calendars/$(calendarId)).data;
      }

      allow read: if isMember(resource.data);
      allow update: if isUser(resource.data.ownerUid)
        && changesOnly(['name', 'color'])
        && isRequiredText(request.resource.data.name, 40)
        && request.resource.data.color.matches('#[0-9A-Fa-f]{6}');

      match /private/invite {
        allow get: if isUser(getCalendar().ownerUid);
      }

      match /events/{eventId} {
        function hasValidEnvelope(event) {
          return event.id == eventId
            && eventId.matches(getIdPattern())
            && event.calendarId == calendarId
            && event.createdByUid == request.auth.uid
            && event.updatedAt.matches(getWallTimePattern() + ':[0-5][0-9]([.][0-9]{1,9})?Z')
            && event.syncedAt == request.time;
        }

        function hasValidSchedule(event) {
          let pattern = event.allDay == true ? getDatePattern() : getWallTimePattern();
          return event.allDay is bool
            && event.start.matches(pattern)
            && event.end.matches(pattern)
            && event.start <= event.end
            && (event.allDay ? event.tz == null : isRequiredText(event.tz, 64));
        }

        function isValidReminder(minutes) {
          return minutes is int && minutes >= 0 && minutes <= 40320;
        }

        function areValidReminders(reminders) {
          let count = reminders.size();
          return reminders is list
            && count <= 5
            && reminders.toSet().size() == count
            && (count < 1 || isValidReminder(reminders[0]))
            && (count < 2 || isValidReminder(reminders[1]))
            && (count < 3 || isValidReminder(reminders[2]))
            && (count < 4 || isValidReminder(reminders[3]))
            && (count < 5 || isValidReminder(reminders[4]));
        }

        // A stamp far in the future would win every later merge.
        function areValidStamps(stamps) {
          let maxStamp = request.time.toMillis() + 5 * 60 * 1000;
          return stamps.size() == 8
            && stamps.title is int && stamps.title <= maxStamp
            && stamps.schedule is int && stamps.schedule <= maxStamp
            && stamps.location is int && stamps.location <= maxStamp
            && stamps.notes is int && stamps.notes <= maxStamp
            && stamps.reminders is int && stamps.reminders <= maxStamp
            && stamps.rrule is int && stamps.rrule <= maxStamp
            && stamps.cutoffDate is int && stamps.cutoffDate <= maxStamp
            && stamps.assigneeUids is int && stamps.assigneeUids <= maxStamp;
        }

        function hasValidCreatorName(event, calendar) {
          return event.createdByName == calendar.members[request.auth.uid].displayName
            || (resource != null && event.createdByName == resource.data.createdByName);
        }

        // Reading a missing key denies the write, so size() excludes every other key.
        function isValidLiveEvent(event, calendar) {
          return event.size() == 22
            && event.deleted == false
            && isRequiredText(event.title, 120)
            && hasValidSchedule(event)
            && isOptionalText(event.location, 200)
            && isOptionalText(event.notes, 5000)
            && areValidReminders(event.reminders)
            && (event.rrule == null || isRequiredText(event.rrule, 1000))
            && isListOf(event.exdates, getDatePattern(), 5000)
            && (event.cutoffDate == null || event.cutoffDate.matches(getDatePattern()))
            && isOptionalText(event.sourceUid, 500)
            && event.assigneeUids is list
            && event.assigneeUids.size() <= 50
            && event.assigneeUids.hasOnly(calendar.memberUids)
            && hasValidCreatorName(event, calendar)
            && areValidStamps(event.fieldUpdatedAt)
            && event.shouldNotify is bool;
        }

        function isTombstone(event) {
          return event.size() == 6 && event.deleted == true;
        }

        function isValidWrite(event, calendar) {
          return isMember(calendar)
            && hasValidEnvelope(event)
            && (isTombstone(event) || isValidLiveEvent(event, calendar));
        }

        allow read: if isMember(getCalendar());
        allow create: if isValidWrite(request.resource.data, getCalendar());
        allow update: if isUser(resource.data.createdByUid)
          && resource.data.deleted == false
          && isValidWrite(request.resource.data, getCalendar());
      }
    }
  }
}
