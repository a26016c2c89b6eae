// The package's own JavaScript runs over a stand-in for its native half.
jest.mock("../../node_modules/expo-calendar/src/ExpoCalendar", () => {
  const phone = { isAllowed: true, calendars: [], entries: [] };
  const isAndroid = require("react-native").Platform.OS === "android";

  function check(entry) {
    const isMidnight = (date) => date.endsWith("T00:00:00.000Z");
    const isSound =
      entry.timeZone === "UTC" && isMidnight(entry.startDate) && isMidnight(entry.endDate);
    if (isAndroid && entry.allDay && !isSound) throw new Error("All-day entries are UTC midnights");
    return entry;
  }
  class ExpoCalendarEvent {
    async update(details) {
      check(
        Object.assign(
          phone.entries.find(({ id }) => id === this.id),
          details,
        ),
      );
    }
  }
  class ExpoCalendar {
    async createEvent(details) {
      if (!this.allowsModifications) throw new Error("This calendar is read-only");
      const entry = check({ ...details, id: String(Math.random()), calendarId: this.id });
      phone.entries.push(entry);
      return { ...entry };
    }
    async listEvents(from, to) {
      return phone.entries
        .filter(
          (each) => each.calendarId === this.id && each.startDate <= to && each.endDate >= from,
        )
        .map((entry) => ({ ...entry }));
    }
  }
  const allowed =
    (work) =>
    async (...given) => {
      if (!phone.isAllowed) throw new Error("Calendar permission is required");
      return work(...given);
    };
  return {
    phone,
    ExpoCalendar,
    ExpoCalendarEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
    requestCalendarPermissions: async () => ({ granted: phone.isAllowed }),
    getCalendars: allowed(() => phone.calendars.map((calendar) => ({ ...calendar }))),
    getDefaultCalendarSync: () => ({ ...phone.calendars.find(({ isPrimary }) => isPrimary) }),
  };
});

module.exports = {
  ...jest.requireActual("expo-calendar"),
  phone: require("../../node_modules/expo-calendar/src/ExpoCalendar").phone,
};
