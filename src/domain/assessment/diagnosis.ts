import type { DiagnosisId } from '../../data/care/diagnosisText';
import { type Evidence, EVIDENCE_KINDS } from '../../data/care/symptomRules';
import { countDaysBetween, getLocalDate } from '../calendar';
import { isSymptomOpen, type Symptom } from '../care/symptoms';
import { isAbove } from '../ranges';
import { getAdviceTemperature } from './conditions';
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

function collectEvidence({
  project,
  conditions,
  today,
}: ProjectState): Record<Evidence, boolean> {
  const [temperature, moisture] = [
    getAdviceTemperature(conditions),
    conditions.isMoistureOutdated ? undefined : conditions.moisture,
  ].map((latest) =>
    latest &&
    countDaysBetween(getLocalDate(latest.takenAt), today) <=
      MAX_EVIDENCE_AGE_DAYS
      ? latest
      : undefined,
  );
  const moistureDeviation = moisture?.deviation;
  return {
    overheated: isAbove(temperature?.value ?? -Infinity, VERMI_OVERHEATED_C),
    warm: (temperature?.deviation ?? 0) > 0,
    atLeastInRange: temperature !== undefined && temperature.deviation >= 0,
    nearFreezing: (temperature?.value ?? Infinity) < NEAR_FREEZING_C,
    wet: (moistureDeviation ?? 0) > 0,
    dry: (moistureDeviation ?? 0) < 0,
    filling: project.isFilling,
    damp: moistureDeviation === 0,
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
