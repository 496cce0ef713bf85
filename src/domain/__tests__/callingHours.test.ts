import {
  buildCallingHours,
  buildCallingHoursFormValues,
  callingHoursFormSchema,
  isWithinCallingHours,
} from '../callingHours';

const ORGANIZATION = {
  timeZone: 'America/Chicago',
  callingStartMinute: 480,
  callingEndMinute: 1260,
};

test.each([
  ['2027-01-08T07:59-05:00', ['America/New_York'], false],
  ['2027-01-08T08:00-05:00', ['America/New_York'], true],
  ['2027-01-08T20:59-05:00', ['America/New_York'], true],
  ['2027-01-08T21:00-05:00', ['America/New_York'], false],
  ['2027-07-08T08:00-04:00', ['America/New_York'], true],
  ['2027-01-08T08:00+05:30', ['Asia/Calcutta'], true],
  ['2027-01-08T08:30-05:00', ['America/New_York', 'America/Chicago'], false],
  ['2027-01-08T07:59-06:00', [], false],
  ['2027-01-08T08:00-06:00', [], true],
])('%s in %j is within 08:00 to 21:00: %s', (time, timeZones, expected) => {
  expect(isWithinCallingHours(ORGANIZATION, timeZones, new Date(time))).toBe(expected);
});

test.each([
  [480, 1260],
  [570, 1440],
  [0, 1440],
])(
  'minutes %i to %i survive a round trip through the form',
  (callingStartMinute, callingEndMinute) => {
    const hours = { callingStartMinute, callingEndMinute };

    expect(buildCallingHours(buildCallingHoursFormValues(hours))).toEqual(hours);
  },
);

test('the form refuses an end before the start', () => {
  const values = buildCallingHoursFormValues({ callingStartMinute: 600, callingEndMinute: 540 });

  expect(callingHoursFormSchema.safeParse(values).error?.issues).toMatchObject([{ path: ['end'] }]);
});
