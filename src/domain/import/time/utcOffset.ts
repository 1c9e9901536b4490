const MAX_OFFSET_MINUTES = 14 * 60;

/** Omits abbreviations that several zones share, such as CST and IST. */
const OFFSET_HOURS_BY_ZONE = new Map(
  Object.entries({
    Z: 0,
    UTC: 0,
    GMT: 0,
    BST: 1,
    CET: 1,
    CEST: 2,
    EST: -5,
    EDT: -4,
    CDT: -5,
    MST: -7,
    MDT: -6,
    PST: -8,
    PDT: -7,
    AEST: 10,
    AEDT: 11,
    NZST: 12,
    NZDT: 13,
  }),
);

const OFFSET_PATTERN = /^(?:UTC|GMT)? ?([-+−]) ?(\d\d?)(?::?([0-5]\d))?$/;
const CLOCK_TIME_PATTERN = /[^-+−\d]\d\d?:\d\d/;
/** "Est. finish" abbreviates "estimated", not Eastern Standard Time. */
const ESTIMATE_PATTERN = /\b[Ee]st(\.|(?= +\w))|\bEST\.(?= *[\w)])/g;
const ZONE_MENTION_PATTERN =
  /(?:UTC|GMT|ZONE)(?: OFFSET)?[ \t:,;="]*([-+−] ?\d[\d:]*)|\b([A-Z]{3,4})\b/g;

/** Reads "Z", "+01:00", "GMT-5" or "EDT" as minutes east of UTC. */
export function parseUtcOffset(zoneText: string): number | undefined {
  const text = zoneText.toUpperCase();
  const zoneHours = OFFSET_HOURS_BY_ZONE.get(text);
  if (zoneHours !== undefined) {
    return zoneHours * 60;
  }
  const [, sign, hours, minutes = '0'] = OFFSET_PATTERN.exec(text) ?? [];
  const offsetMinutes = Number(hours) * 60 + Number(minutes);
  if (!sign || offsetMinutes > MAX_OFFSET_MINUTES) {
    return undefined;
  }
  return sign === '+' ? offsetMinutes : -offsetMinutes;
}

/** Returns undefined if `text` states no offset, or several different ones. */
export function findStatedOffset(text: string): number | undefined {
  // "Hill Farm, est. 1990" and "Exported 10:00 UTC" say nothing of the rows.
  const timeLines = text
    .replace(ESTIMATE_PATTERN, '')
    .toUpperCase()
    .replace(/_/g, ' ')
    .split(/[\r\n]/)
    .filter(
      (line) =>
        /TIME|DATE|ZONE|UTC|GMT/.test(line) && !CLOCK_TIME_PATTERN.test(line),
    );
  const offsets = new Set(
    Array.from(
      timeLines.join('\n').matchAll(ZONE_MENTION_PATTERN),
      ([, offset, word = '']) => parseUtcOffset(offset ?? word),
    ),
  );
  offsets.delete(undefined);
  return offsets.size === 1 ? [...offsets][0] : undefined;
}

/** Returns "UTC+01:00". */
export function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60));
  const minutes = String(Math.abs(offsetMinutes) % 60);
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours.padStart(2, '0')}:${minutes.padStart(2, '0')}`;
}
