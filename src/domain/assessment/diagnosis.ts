import type { DiagnosisId } from '../../data/care/diagnosisText';
import { type Evidence, EVIDENCE_KINDS } from '../../data/care/symptomRules';
import { countDaysBetween, getLocalDate } from '../calendar';
import type { Symptom } from '../care/symptoms';
import type { Conditions } from './conditions';
import type { ProjectState } from './projectState';

const MAX_EVIDENCE_AGE_DAYS = 7;

export interface Diagnosis {
  causeId: DiagnosisId;
  /** What selected `causeId`. Undefined if it is the default cause. */
  evidence?: Evidence;
  otherCauseIds: DiagnosisId[];
}

function collectEvidence({
  project,
  conditions,
  today,
}: ProjectState): Record<Evidence, boolean> {
  const getRecentDeviation = (
    latest: Conditions['moisture'],
  ): number | undefined =>
    latest &&
    countDaysBetween(getLocalDate(latest.takenAt), today) <=
      MAX_EVIDENCE_AGE_DAYS
      ? latest.deviation
      : undefined;
  const temperatureDeviation = getRecentDeviation(conditions.temperature) ?? 0;
  const moistureDeviation = getRecentDeviation(conditions.moisture);
  return {
    warm: temperatureDeviation > 0,
    cool: temperatureDeviation < 0,
    wet: (moistureDeviation ?? 0) > 0,
    dry: (moistureDeviation ?? 0) < 0,
    filling: project.isFilling,
    damp: moistureDeviation === 0,
  };
}

/** Selects the likely cause of `symptom` from the project's latest readings. */
export function diagnoseSymptom(
  { causes }: Symptom,
  state: ProjectState,
): Diagnosis {
  const facts = collectEvidence(state);
  const evidence = EVIDENCE_KINDS.find((kind) => facts[kind] && causes[kind]);
  const causeId = (evidence && causes[evidence]) ?? causes.default;
  return {
    causeId,
    evidence,
    otherCauseIds: Array.from(new Set(Object.values(causes))).filter(
      (id) => id !== causeId,
    ),
  };
}
