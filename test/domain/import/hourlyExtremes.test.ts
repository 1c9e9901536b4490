import { mean, range } from 'd3-array';
import fc from 'fast-check';
import { MINUTE_MS } from '../../../src/domain/calendar';
import { buildPreview } from '../../../src/domain/import/buildPreview';
import { completeSteps } from '../../../src/utils/async/steps';
import { parseLocalTime } from '../../helpers/domain/csvImport';
import { buildRecord } from '../../helpers/domain/processRecord';

const START_TIME = parseLocalTime('2027-05-01T23:00');

function createLog(valueList) {
  return valueList.map((values, index) => ({
    kind: 'reading',
    takenAt: START_TIME + index * 5 * MINUTE_MS,
    ...values,
  }));
}

function createPreview(readings, entries = []) {
  return completeSteps(
    buildPreview({ readings, turnTimes: [] }, entries, 'hot'),
  );
}

function selectHourlyReadings(readings) {
  return createPreview(readings)
    .candidates.filter(({ isInHourlySample }) => isInHourlySample)
    .map(({ reading }) => reading);
}

function listDayStatuses(readings) {
  return buildRecord(readings).days.map(({ status }) => status);
}

it('keeps the status of every day in the process record', () => {
  const probePointsArbitrary = fc.array(fc.integer({ min: 54, max: 77 }), {
    minLength: 2,
    maxLength: 3,
  });
  const property = fc.property(
    fc.array(probePointsArbitrary, { minLength: 20, maxLength: 24 }),
    (pointLists) => {
      const readings = createLog(
        pointLists.map((probeTempsC) => ({
          tempC: mean(probeTempsC),
          probeTempsC,
        })),
      );
      expect(listDayStatuses(selectHourlyReadings(readings))).toEqual(
        listDayStatuses(readings),
      );
    },
  );
  fc.assert(property, { seed: 1 });
});

describe('a longer download of a log whose last hour was incomplete', () => {
  const readings = createLog(range(60).map((index) => ({ tempC: 20 + index })));
  const firstDownload = readings.slice(0, 30);

  it('is downsampled by default if the first download was', () => {
    expect(
      createPreview(readings, selectHourlyReadings(firstDownload))
        .isHourlySuggested,
    ).toBe(true);
  });

  it('is complete by default if the first download was', () => {
    expect(createPreview(readings, firstDownload).isHourlySuggested).toBe(
      false,
    );
  });
});
