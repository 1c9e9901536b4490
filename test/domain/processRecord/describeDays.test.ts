import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { formatRecordedTemperature } from '../../../src/domain/processRecord/describeDays';
import { getProcessRule } from '../../../src/domain/processRecord/processRules';

it.each([
  [61.234, '61.2°C'],
  [54.96, '54.96°C'],
  [54.996, '54.996°C'],
  [76.66, '76.66°C'],
])('formats %d °C without crossing a limit', (tempC, expected) => {
  const { temperatureRangeC } = getProcessRule('usda', 'turned');
  expect(
    formatRecordedTemperature(tempC, temperatureRangeC, METRIC_FORMAT),
  ).toBe(expected);
});
