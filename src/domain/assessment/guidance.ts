import type { GuidanceId } from '../../data/guidanceText';
import type { Status } from '../../types/compost';
import { REHEAT_THRESHOLD_C } from '../log/logSummary';
import { isAbove } from '../ranges';
import { STATUS_RANKS } from './conditions';
import { isCountdownDue } from './countdown';
import type { ProjectState } from './projectState';
import { selectTemperatureGuidance } from './temperatureGuidance';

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
}

function checkReheat({ conditions, summary }: ProjectState): Guidance[] {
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

function checkTemperature(state: ProjectState): Guidance[] {
  const status = state.conditions.temperature?.status ?? 'ok';
  return selectTemperatureGuidance(state).map((id) => ({
    id,
    severity: URGENT_GUIDANCE_IDS.includes(id) ? 'problem' : status,
  }));
}

function checkMoisture({ project, conditions }: ProjectState): Guidance[] {
  const { moisture } = conditions;
  if (!moisture || moisture.deviation === 0) {
    return [];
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

function checkPhaseEnd({
  project,
  countdown,
  conditions,
}: ProjectState): Guidance[] {
  if (
    countdown.kind === 'turn' ||
    !isCountdownDue(countdown) ||
    conditions.isReheating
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

function checkStaleness({ conditions }: ProjectState): Guidance[] {
  return conditions.isStale
    ? [{ id: 'noRecentReading', severity: 'attention' }]
    : [];
}

/** Among cards of equal severity, this order is the display order. */
const GUIDANCE_RULES = [
  checkTemperature,
  checkReheat,
  checkMoisture,
  checkPhaseEnd,
  checkStaleness,
];

/** Returns the routine advice that is shown when no rule matches. */
function selectDefaultGuidance({
  project,
  summary,
  dayCount,
}: ProjectState): GuidanceId {
  if (project.phase === 'curing') {
    return 'curingResting';
  }
  switch (project.method) {
    case 'hot':
      return summary.readingCount === 0 ? 'hotStart' : 'hotOnTrack';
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
  const cards = GUIDANCE_RULES.flatMap((checkRule) => checkRule(state));
  if (cards.length === 0) {
    return [{ id: selectDefaultGuidance(state), severity: 'ok' }];
  }
  return cards.sort(
    (first, second) =>
      STATUS_RANKS[second.severity] - STATUS_RANKS[first.severity],
  );
}
