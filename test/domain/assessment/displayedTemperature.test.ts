import { getDisplayedTemperature } from '../../../src/domain/assessment/assessProject';
import {
  assessOnDay,
  createReading,
  getDayTime,
} from '../../helpers/domain/assessment';

const entries = [createReading(29, { tempC: 62 })];

it('is the latest temperature of the current phase', () => {
  expect(getDisplayedTemperature(assessOnDay(30, { entries })).value).toBe(62);
});

it('omits a temperature from the previous phase', () => {
  const assessment = assessOnDay(30, {
    entries,
    phaseChangedAt: getDayTime(30),
  });
  expect(getDisplayedTemperature(assessment)).toBeUndefined();
});
