import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { MINUTE_MS } from '../../src/domain/calendar';
import type { Timestamp } from '../../src/types/compost';

/** Returns a logger's export of a pile that heats up, with one row a minute. */
export function buildLoggerCsv(
  rowCount: number,
  endedAt: Timestamp,
  seed = 1,
): string {
  const getRandom = randomLcg(seed);
  const rows = range(rowCount).map((index) => {
    const takenAt = endedAt - (rowCount - index) * MINUTE_MS;
    const offsetMs = new Date(takenAt).getTimezoneOffset() * MINUTE_MS;
    const localTime = new Date(takenAt - offsetMs)
      .toISOString()
      .slice(0, 19)
      .replace('T', ' ');
    const tempF = 70 + 75 * Math.sin((2.2 * index) / rowCount) + getRandom();
    return `${localTime},${tempF.toFixed(2)},${(80 + 10 * getRandom()).toFixed(1)}`;
  });
  return ['Timestamp,Temperature_Fahrenheit,Relative_Humidity', ...rows].join(
    '\r\n',
  );
}
