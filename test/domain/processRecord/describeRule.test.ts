import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { describeRule } from '../../../src/domain/processRecord/describeRule';
import { getProcessRule } from '../../../src/domain/processRecord/processRules';

const FAHRENHEIT_FORMAT = { ...METRIC_FORMAT, temperatureUnit: 'F' };

it.each([
  [
    'usda',
    'turned',
    '131–170°F for 15 days, at least 5 turns in that time, from a starting C:N of 25:1 to 40:1.',
  ],
  [
    'usda',
    'static',
    '131–170°F for 3 days, from a starting C:N of 25:1 to 40:1.',
  ],
  [
    'fda',
    'turned',
    '131°F or more for 15 days, at least 5 turns in that time, then curing.',
  ],
  ['fda', 'static', '131°F or more for 3 days in a row, then curing.'],
  [
    'epa',
    'turned',
    '131°F or more for 15 days, at least 5 turns while that hot.',
  ],
  ['epa', 'static', '131°F or more for 3 days.'],
])('describes the %s %s rule', (standard, system, expected) => {
  expect(
    describeRule(getProcessRule(standard, system), FAHRENHEIT_FORMAT),
  ).toContain(expected);
});
