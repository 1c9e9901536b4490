import type { GuidanceId } from '../../data/guidanceText';
import type { Measurement } from '../../types/compost';
import { getDayIndex, getLocalDate } from '../calendar';
import { isAbove, isAtLeast } from '../ranges';
import { FIRE_RISK_C } from './conditions';
import type { ProjectState } from './projectState';

const HOT_OVERHEATED_C = 70;
const HOT_HEAT_UP_DAYS = 7;
const HOT_MATURE_DAYS = 21;
const HOT_REHEAT_DAYS = 2;
const JOHNSON_SU_EARLY_HEAT_DAYS = 14;
export const VERMI_OVERHEATED_C = 30;

/** Most readings of a healthy hot pile are below range, so the stage decides. */
function selectCoolHotPileGuidance(
  { summary, dayCount }: ProjectState,
  temperature: Measurement,
): GuidanceId {
  const hasBeenThermophilic = summary.cooledAt !== undefined;
  if (!hasBeenThermophilic) {
    return dayCount < HOT_HEAT_UP_DAYS ? 'hotHeatingUp' : 'hotTooCool';
  }
  if (dayCount < HOT_MATURE_DAYS) {
    return 'hotTooCool';
  }
  const turnedAt = summary.firstTurnAfterCoolingAt;
  if (turnedAt === undefined) {
    return 'hotCooledUnturned';
  }
  const isCoolAfterTurn =
    getDayIndex(getLocalDate(turnedAt), temperature.takenAt) >= HOT_REHEAT_DAYS;
  return isCoolAfterTurn ? 'hotReadyToCure' : 'hotAwaitingReheat';
}

/** Returns the advice for a temperature that is outside the target range. */
export function selectTemperatureGuidance(state: ProjectState): GuidanceId[] {
  const { temperature } = state.conditions;
  if (temperature && isAtLeast(temperature.value, FIRE_RISK_C)) {
    return ['fireRisk'];
  }
  if (!temperature || temperature.deviation === 0) {
    return [];
  }
  const isBelowRange = temperature.deviation < 0;
  switch (state.project.method) {
    case 'hot':
      if (isBelowRange) {
        return [selectCoolHotPileGuidance(state, temperature)];
      }
      return isAbove(temperature.value, HOT_OVERHEATED_C)
        ? ['hotOverheated', 'hotTooWarm']
        : ['hotTooWarm'];
    case 'vermi':
      if (isBelowRange) {
        return ['vermiTooCool'];
      }
      return isAbove(temperature.value, VERMI_OVERHEATED_C)
        ? ['vermiOverheated']
        : ['vermiTooWarm'];
    case 'johnsonSu':
      if (isBelowRange) {
        return ['johnsonSuTooCool'];
      }
      return state.dayCount < JOHNSON_SU_EARLY_HEAT_DAYS
        ? ['johnsonSuEarlyHeat']
        : ['johnsonSuTooWarm'];
    case 'tumbler':
      return [isBelowRange ? 'tumblerTooCool' : 'tumblerTooWarm'];
    case 'cold':
      return [isBelowRange ? 'coldFrozen' : 'coldTooWarm'];
    case 'bokashi':
      return [];
  }
}
