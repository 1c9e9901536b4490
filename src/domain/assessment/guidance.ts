import {
  GUIDANCE_TEXT,
  type GuidanceId,
  type GuidanceText,
} from '../../data/guidanceText';
import type { CareType, SymptomId } from '../../types/care';
import type { Status } from '../../types/compost';
import { getLocalDate } from '../calendar';
import { getNextDrainDate } from '../care/careEvents';
import { REHEAT_THRESHOLD_C } from '../log/logSummary';
import type { Project } from '../project/project';
import { isAbove } from '../ranges';
import {
  getAdviceTemperature,
  isPhaseEndDeferred,
  STATUS_RANKS,
} from './conditions';
import { isCountdownDue } from './countdown';
import { diagnoseSymptom } from './diagnosis';
import type { ProjectState } from './projectState';
import { selectTemperatureGuidance } from './temperatureGuidance';
import { selectTrendGuidance } from './trends';

/** These are severe even if the deviation alone would not be. */
const URGENT_GUIDANCE_IDS: GuidanceId[] = [
  'fireRisk',
  'hotOverheated',
  'vermiOverheated',
];
const JOHNSON_SU_PIPE_DAYS = 3;

export interface Guidance {
  id: GuidanceId;
  /** Sets the card's colour and order. It does not affect the status badge. */
  severity: Status;
  /** Present if the card is the diagnosis of this open symptom. */
  symptomId?: SymptomId;
}

export function getGuidanceText({ id }: Pick<Guidance, 'id'>): GuidanceText {
  return GUIDANCE_TEXT[id];
}

/** Returns the care event that `guidance` advises, unless it was logged today. */
export function getSuggestedCareType(
  guidance: Guidance,
  { summary, today }: ProjectState,
): CareType | undefined {
  const { careType } = getGuidanceText(guidance);
  const performedAt = careType && summary.lastCareAt[careType];
  const isDone =
    performedAt !== undefined && getLocalDate(performedAt) >= today;
  return isDone ? undefined : careType;
}

function listReheatCards({ conditions, summary }: ProjectState): Guidance[] {
  if (!conditions.isReheating) {
    return [];
  }
  const baseline = summary.phaseBaseline;
  const hasNeverCooled =
    baseline !== undefined &&
    isAbove(baseline.value, REHEAT_THRESHOLD_C) &&
    summary.reheatStartedAt === baseline.takenAt;
  return [
    {
      id: hasNeverCooled ? 'curingStillHot' : 'curingReheat',
      severity: 'problem',
    },
  ];
}

function listTemperatureCards(state: ProjectState): Guidance[] {
  const status = getAdviceTemperature(state.conditions)?.status ?? 'ok';
  return selectTemperatureGuidance(state).map((id) => ({
    id,
    severity: URGENT_GUIDANCE_IDS.includes(id) ? 'problem' : status,
  }));
}

function listMoistureCards({ project, conditions }: ProjectState): Guidance[] {
  const { moisture } = conditions;
  if (!moisture || moisture.deviation === 0) {
    return [];
  }
  if (conditions.isMoistureOutdated) {
    return [{ id: 'moistureOutdated', severity: moisture.status }];
  }
  const selectCard = (dryId: GuidanceId, wetId: GuidanceId): Guidance[] => [
    { id: moisture.deviation < 0 ? dryId : wetId, severity: moisture.status },
  ];
  if (project.phase === 'curing') {
    return selectCard('curingTooDry', 'curingTooWet');
  }
  if (project.method === 'vermi') {
    return selectCard('vermiTooDry', 'vermiTooWet');
  }
  if (project.method === 'johnsonSu') {
    return selectCard('johnsonSuTooDry', 'johnsonSuTooWet');
  }
  return selectCard('pileTooDry', 'pileTooWet');
}

function listPhaseEndCards({
  project,
  countdown,
  conditions,
}: ProjectState): Guidance[] {
  if (
    countdown.kind === 'turn' ||
    !isCountdownDue(countdown) ||
    isPhaseEndDeferred(conditions)
  ) {
    return [];
  }
  if (countdown.kind === 'ferment') {
    return [{ id: 'bokashiFermented', severity: 'attention' }];
  }
  return [
    {
      id: project.phase === 'curing' ? 'curingComplete' : 'soilIntegrated',
      severity: 'attention',
    },
  ];
}

/** Returns the request for a reading. A bokashi bucket must stay sealed for it. */
export function getStalenessGuidanceId({ method, phase }: Project): GuidanceId {
  return method === 'bokashi' && phase === 'active'
    ? 'bokashiNoRecentReading'
    : 'noRecentReading';
}

function listStalenessCards({ project, conditions }: ProjectState): Guidance[] {
  return conditions.isStale
    ? [{ id: getStalenessGuidanceId(project), severity: 'attention' }]
    : [];
}

function listDrainCards({ project, summary, today }: ProjectState): Guidance[] {
  const drainDate = getNextDrainDate(project, summary);
  return drainDate !== undefined && drainDate <= today
    ? [{ id: 'bokashiDrainDue', severity: 'ok' }]
    : [];
}

function listSymptomCards(state: ProjectState): Guidance[] {
  return state.conditions.openSymptoms.map((symptom) => ({
    id: diagnoseSymptom(symptom, state).causeId,
    severity: symptom.severity,
    symptomId: symptom.symptomId,
  }));
}

function listTrendCards(state: ProjectState): Guidance[] {
  return selectTrendGuidance(state).map((id) => ({
    id,
    severity: 'attention',
  }));
}

/** Among cards of equal severity, this order is the display order. */
const GUIDANCE_RULES = [
  listTemperatureCards,
  listReheatCards,
  listSymptomCards,
  listMoistureCards,
  listPhaseEndCards,
  listTrendCards,
  listStalenessCards,
  listDrainCards,
];

/** The other cards may advise opening the pile, which would feed a fire. */
function selectFireGuidance(state: ProjectState): Guidance[] {
  return [
    ...listTemperatureCards(state).filter(({ id }) => id === 'fireRisk'),
    ...listSymptomCards(state).filter(({ symptomId }) => symptomId === 'smoke'),
  ];
}

/** Returns the routine advice that is shown when no rule matches. */
function selectDefaultGuidance({
  project,
  summary,
  conditions,
  dayCount,
}: ProjectState): GuidanceId {
  if (project.phase === 'curing') {
    return 'curingResting';
  }
  if (project.isFilling) {
    return project.method === 'bokashi' ? 'bokashiFilling' : 'tumblerFilling';
  }
  switch (project.method) {
    case 'hot':
      return conditions.temperature ? 'hotOnTrack' : 'hotStart';
    case 'vermi':
      return summary.latestSqueezeLevel === 'wet'
        ? 'vermiWetEnough'
        : 'vermiOnTrack';
    case 'bokashi':
      return project.phase === 'active'
        ? 'bokashiFermenting'
        : 'soilIntegrating';
    case 'cold':
      return 'coldOnTrack';
    case 'tumbler':
      return 'tumblerOnTrack';
    case 'johnsonSu':
      return dayCount < JOHNSON_SU_PIPE_DAYS
        ? 'johnsonSuStart'
        : 'johnsonSuOnTrack';
  }
}

/** Returns the guidance cards of an unfinished project, most severe first. */
export function selectGuidance(state: ProjectState): Guidance[] {
  if (state.project.phase === 'finished') {
    return [];
  }
  if (state.conditions.isFireRisk) {
    return selectFireGuidance(state);
  }
  const cards = GUIDANCE_RULES.flatMap((listCards) => listCards(state));
  if (cards.length === 0) {
    return [{ id: selectDefaultGuidance(state), severity: 'ok' }];
  }
  return cards.sort(
    (first, second) =>
      STATUS_RANKS[second.severity] - STATUS_RANKS[first.severity],
  );
}
