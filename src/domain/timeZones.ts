import { TZDate, tzOffset } from '@date-fns/tz';

// Hermes accepts only the identifiers that the system lists. iOS omits Asia/Kolkata, for example.
const EQUIVALENT_TIME_ZONES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Ulaanbaatar', 'Asia/Choibalsan'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

const resolvedTimeZones = new Map<string, string>();

/** Returns this device's identifier for `timeZone`, or the device's own zone if it has none. */
export function resolveTimeZone(timeZone: string): string {
  const equivalents = EQUIVALENT_TIME_ZONES.find((names) => names.includes(timeZone)) ?? [];
  const resolvedTimeZone =
    resolvedTimeZones.get(timeZone) ??
    [timeZone, ...equivalents].find(isSupportedTimeZone) ??
    new Intl.DateTimeFormat().resolvedOptions().timeZone;
  resolvedTimeZones.set(timeZone, resolvedTimeZone);
  return resolvedTimeZone;
}

export function convertToTimeZone(time: Date | string, timeZone: string): TZDate {
  return new TZDate(new Date(time), resolveTimeZone(timeZone));
}

function isSupportedTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date()));
}
