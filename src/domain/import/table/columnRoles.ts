import type { TemperatureUnit } from '../../format/displayFormat';

/** Matched against normalized names. Earlier patterns take precedence. */
const ROLE_PATTERNS = [
  [
    'note',
    /\b(notes?|comments?|remarks?|observations?|notiz|bemerkung)\b|^(events?|actions?|activity|description|memo)$/,
  ],
  [
    'airHumidity',
    /\b(humi\w*|hum|rh|luftfeuchte|luftfeuchtigkeit|(air|ambient) moisture)\b/,
  ],
  ['squeezeLevel', /\bsqueeze/],
  ['moisture', /\b(moist\w*|water content|vwc|mc)\b/],
  ['turn', /^(pile )?turn(ed|s|ing)?( today)?( y n| yes no)?$/],
  ['probePoints', /^probe ?temps ?c$/],
  ['unit', /^(temp\w* )?(units?|scale)$/],
  [
    'otherTemperature',
    /\b(air|ambient|outside|outdoor|room|dew ?point|heat index|target|alarm)\b/,
  ],
  [
    'temperature',
    /\b(temp(s|c|f|erat\w*)?|celsius|fahrenheit|deg(rees)? ?[cf]?)\b|^(core|probe|t)( \d+)?$/,
  ],
  ['projectId', /^project ?id$/],
  [
    'projectName',
    /^(project|batch|pile|heap|windrow|bin|bay|sensor|device) ?(name|id|no|number)?$/,
  ],
  ['timeSuffix', /^(am pm|time ?zone|tz|utc offset)$/],
  ['duration', /\b(elapsed|duration)\b/],
  [
    'dateOrTime',
    /\b(date\w*|time\w*|day|when|localtime|taken ?at|(created|recorded|logged) at|datum|uhrzeit|zeit|fecha|hora|heure|hour)\b/,
  ],
] as const;

const DATE_WORD_PATTERN = /\b(date|timestamp)\b|^time\b|\btime$/;

export type ColumnRole = (typeof ROLE_PATTERNS)[number][0];

/** Returns lower-case words without accents: "tempC" becomes "temp c". */
export function normalizeName(name: string): string {
  return name
    .replace(/º/g, '°')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

function listMatchingRoles(name: string): ColumnRole[] {
  const words = normalizeName(name);
  const roles = ROLE_PATTERNS.filter(([, pattern]) => pattern.test(words)).map(
    ([role]) => role,
  );
  return findStatedUnit(name) ? [...roles, 'temperature'] : roles;
}

export function findColumnRole(name: string): ColumnRole | undefined {
  return listMatchingRoles(name)[0];
}

/** Ignores the `note` role, so "Temp F / notes" gives `temperature`. */
export function findValueRole(name: string): ColumnRole | undefined {
  return listMatchingRoles(name).find((role) => role !== 'note');
}

/** Also true for "Date temp taken", for which `findColumnRole` gives another role. */
export function isDateName(name: string): boolean {
  const role = findColumnRole(name);
  if (role === 'timeSuffix' || role === 'duration') {
    return false;
  }
  return role === 'dateOrTime' || DATE_WORD_PATTERN.test(normalizeName(name));
}

// A lone letter is a unit only in these positions: "Pile C" names a pile.
const UNIT_PATTERN =
  /(?:[°º˚\uFFFD]|deg(?:rees?)?|temp(?:erature)?s?|units?)[\s_.,;:=/"-]*([cf])(?![a-z])|[([]\s*([cf])\s*[)\]]|(celsius|centigrade|fahrenheit|℃|℉)/gi;

/** Returns undefined if `text` states no unit, or both. */
export function findStatedUnit(text: string): TemperatureUnit | undefined {
  const units = new Set<TemperatureUnit>();
  for (const [, suffix, bracketed, name = ''] of text.matchAll(UNIT_PATTERN)) {
    units.add(/^[f℉]/i.test(suffix ?? bracketed ?? name) ? 'F' : 'C');
  }
  return units.size === 1 ? [...units][0] : undefined;
}

const OTHER_UNIT_PATTERN =
  /%|[([]\s*(\S+\/\S+|k?g|lbs?|l|gal|[cm]m|in|ppm|[hk]pa|m?v|lux)\s*[)\]]/i;

/** True for "Mass (kg)", which is neither a temperature nor a project's name. */
export function hasOtherUnit(name: string): boolean {
  return OTHER_UNIT_PATTERN.test(name);
}
