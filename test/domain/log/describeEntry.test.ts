import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { describeEntry } from '../../../src/domain/log/describeEntry';
import {
  createCareEvent,
  createReading,
} from '../../helpers/domain/assessment';

it('lists the probe points of a reading in the display unit', () => {
  const reading = createReading(1, { tempC: 60, probeTempsC: [55, 60, 65] });
  expect(
    describeEntry(reading, { ...METRIC_FORMAT, temperatureUnit: 'F' }),
  ).toMatchObject({
    title: '140°F',
    detail: 'Average of 131°, 140°, 149°',
  });
});

it.each([
  ['vermi', 'Fed'],
  ['cold', 'Added material'],
])('names an addition to a %s project "%s"', (method, expected) => {
  expect(
    describeEntry(createCareEvent(1, 'added'), METRIC_FORMAT, method).title,
  ).toBe(expected);
});
