import { convertToTimeZone } from '../timeZones';

const TIME = new Date('2027-01-08T20:00Z');
const UNLISTED_TIME_ZONES = ['Asia/Kolkata', 'America/Buenos_Aires', 'America/Coyhaique'];
const { DateTimeFormat } = Intl;

beforeEach(() => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (UNLISTED_TIME_ZONES.includes(options?.timeZone)) throw new RangeError('Unknown timeZone');
    return new DateTimeFormat(locale, options);
  });
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['America/Chicago', [14, 0]],
  ['Asia/Kolkata', [1, 30]],
  ['America/Buenos_Aires', [17, 0]],
])('%s converts whichever of its identifiers the device lists', (timeZone, expectedTime) => {
  const localTime = convertToTimeZone(TIME, timeZone);

  expect([localTime.getHours(), localTime.getMinutes()]).toEqual(expectedTime);
});

test("a zone that the device lacks uses the device's time", () => {
  expect(convertToTimeZone(TIME, 'America/Coyhaique').getHours()).toBe(TIME.getHours());
});
