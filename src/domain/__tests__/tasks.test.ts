import { getPresetDueTime } from '../dueTimes';
import { getTaskGroup } from '../tasks';

// Timestamps without an offset are in the local time zone.
test.each([
  ['inAnHour', '2027-01-08T10:02', '2027-01-08T11:05'],
  ['inAnHour', '2027-01-08T23:58', '2027-01-09T01:00'],
  ['tomorrowMorning', '2027-01-08T00:10', '2027-01-09T09:00'],
  ['tomorrowMorning', '2027-03-13T18:00', '2027-03-14T09:00'],
  ['tomorrowAfternoon', '2027-01-31T23:50', '2027-02-01T14:00'],
  ['nextWeek', '2027-01-08T10:00', '2027-01-11T09:00'],
  ['nextWeek', '2027-01-11T07:00', '2027-01-18T09:00'],
] as const)('the preset %s at %s is due at %s', (preset, now, expected) => {
  expect(getPresetDueTime(preset, new Date(now))).toEqual(new Date(expected));
});

test.each([
  ['2027-01-07T23:00', 'overdue'],
  ['2027-01-08T09:59', 'overdue'],
  ['2027-01-08T10:00', 'today'],
  ['2027-01-08T23:59', 'today'],
  ['2027-01-09T00:00', 'upcoming'],
])('at 10:00 on January 8, a task due at %s is %s', (dueAt, expected) => {
  expect(getTaskGroup(new Date(dueAt).toISOString(), new Date('2027-01-08T10:00'))).toBe(expected);
});
