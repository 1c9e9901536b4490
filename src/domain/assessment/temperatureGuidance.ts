import type { GuidanceId } from '../../data/guidanceText';
import type { Measurement } from '../../types/compost';
import { countElapsedDays, getDayIndex, getLocalDate } from '../calendar';
import type { Cooling } from '../log/logSummary';
import { getFilledDate } from '../project/projectSchedule';
import { isAbove } from '../ranges';
import { getAdviceTemperature, isFireTemperature } from './conditions';
import type { ProjectState } from './projectState';

const HOT_HEAT_UP_DAYS = 7;
const MIN_DAYS_BEFORE_CURING = 21;
const REHEAT_TEST_DAYS = 2;
const JOHNSON_SU_EARLY_HEAT_DAYS = 14;
export const VERMI_OVERHEATED_C = 30;

const REHEAT_TEST_GUIDANCE_IDS = {
  hot: {
    unturned: 'hotCooledUnturned',
    pending: 'hotAwaitingReheat',
    complete: 'hotReadyToCure',
  },
  tumbler: {
    unturned: 'tumblerCooledUnturned',
    pending: 'tumblerAwaitingReheat',
    complete: 'tumblerReadyToCure',
  },
} as const;

/** A mature project that stays below range after a turn is ready to cure. */
function getReheatTestStage(
  { firstTurnAt }: Cooling,
  { takenAt }: Measurement,
): 'unturned' | 'pending' | 'complete' {
  if (firstTurnAt === undefined) {
    return 'unturned';
  }
  return getDayIndex(getLocalDate(firstTurnAt), takenAt) < REHEAT_TEST_DAYS
    ? 'pending'
    : 'complete';
}

/** Most readings of a healthy hot pile are below range, so the stage decides. */
function selectCoolHotPileGuidance(
  { summary, dayCount }: ProjectState,
  temperature: Measurement,
): GuidanceId {
  const cooling = summary.coolingByMethod.hot;
  if (!cooling) {
    return dayCount < HOT_HEAT_UP_DAYS ? 'hotHeatingUp' : 'hotTooCool';
  }
  return dayCount < MIN_DAYS_BEFORE_CURING
    ? 'hotTooCool'
    : REHEAT_TEST_GUIDANCE_IDS.hot[getReheatTestStage(cooling, temperature)];
}

function selectCoolTumblerGuidance(
  { project, summary, today }: ProjectState,
  temperature: Measurement,
): GuidanceId {
  const cooling = summary.coolingByMethod.tumbler;
  const isMature =
    !project.isFilling &&
    countElapsedDays(getFilledDate(project), today) >= MIN_DAYS_BEFORE_CURING;
  return cooling && isMature
    ? REHEAT_TEST_GUIDANCE_IDS.tumbler[getReheatTestStage(cooling, temperature)]
    : 'tumblerTooCool';
}

export function isEarlyHeatExpected({
  project,
  dayCount,
}: ProjectState): boolean {
  return (
    project.method === 'johnsonSu' && dayCount < JOHNSON_SU_EARLY_HEAT_DAYS
  );
}

/** Returns the advice for a temperature that is outside the target range. */
export function selectTemperatureGuidance(state: ProjectState): GuidanceId[] {
  const temperature = getAdviceTemperature(state.conditions);
  if (isFireTemperature(temperature?.value)) {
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
      return state.conditions.overheatedPoint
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
      return isEarlyHeatExpected(state)
        ? ['johnsonSuEarlyHeat']
        : ['johnsonSuTooWarm'];
    case 'tumbler':
      return [
        isBelowRange
          ? selectCoolTumblerGuidance(state, temperature)
          : 'tumblerTooWarm',
      ];
    case 'cold':
      return [isBelowRange ? 'coldFrozen' : 'coldTooWarm'];
    case 'bokashi':
      return [];
  }
}
