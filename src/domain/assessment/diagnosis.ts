import type { DiagnosisId } from '../../data/care/diagnosisText';
import { type Evidence, EVIDENCE_KINDS } from '../../data/care/symptomRules';
import type { LocalDate } from '../../types/compost';
import { countDaysBetween, getLocalDate } from '../calendar';
import { isSymptomOpen, type Symptom } from '../care/symptoms';
import { isAbove } from '../ranges';
import { getAdviceTemperature, type RatedMeasurement } from './conditions';
import type { ProjectState } from './projectState';
import { VERMI_OVERHEATED_C } from './temperatureGuidance';

const MAX_EVIDENCE_AGE_DAYS = 7;
const NEAR_FREEZING_C = 5;

export interface Diagnosis {
  causeId: DiagnosisId | 'fireRisk';
  /** What selected `causeId`. Undefined if it is the default cause. */
  evidence?: Evidence;
  otherCauseIds: DiagnosisId[];
}

function omitIfExpired(
  measurement: RatedMeasurement | undefined,
  today: LocalDate,
): RatedMeasurement | undefined {
  if (!measurement) {
    return undefined;
  }
  const ageDays = countDaysBetween(getLocalDate(measurement.takenAt), today);
  return ageDays <= MAX_EVIDENCE_AGE_DAYS ? measurement : undefined;
}

function collectEvidence({
  project,
  conditions,
  today,
}: ProjectState): Record<Evidence, boolean> {
  const temperature = omitIfExpired(getAdviceTemperature(conditions), today);
  const moisture = conditions.isMoistureOutdated
    ? undefined
    : omitIfExpired(conditions.moisture, today);
  const hasTemperature = temperature !== undefined;
  const hasMoisture = moisture !== undefined;
  return {
    overheated:
      hasTemperature && isAbove(temperature.value, VERMI_OVERHEATED_C),
    warm: hasTemperature && temperature.deviation > 0,
    atLeastInRange: hasTemperature && temperature.deviation >= 0,
    nearFreezing: hasTemperature && temperature.value < NEAR_FREEZING_C,
    wet: hasMoisture && moisture.deviation > 0,
    dry: hasMoisture && moisture.deviation < 0,
    damp: hasMoisture && moisture.deviation === 0,
    filling: project.isFilling,
  };
}

/** Selects the likely cause of `symptom` from the project's latest readings. */
export function diagnoseSymptom(
  { symptomId, causes }: Symptom,
  state: ProjectState,
): Diagnosis {
  const { isFireRisk, openSymptoms } = state.conditions;
  // The other remedies may advise opening the pile, which would feed a fire.
  if (isFireRisk) {
    const hasSmoke =
      symptomId === 'smoke' || isSymptomOpen(openSymptoms, 'smoke');
    return hasSmoke
      ? { causeId: 'pileSmoke', otherCauseIds: [] }
      : { causeId: 'fireRisk', evidence: 'overheated', otherCauseIds: [] };
  }
  const evidenceFlags = collectEvidence(state);
  const evidence = EVIDENCE_KINDS.find(
    (kind) => evidenceFlags[kind] && causes[kind],
  );
  const causeId = (evidence && causes[evidence]) ?? causes.default;
  return {
    causeId,
    evidence,
    otherCauseIds: Array.from(new Set(Object.values(causes))).filter(
      (id) => id !== causeId,
    ),
  };
}
