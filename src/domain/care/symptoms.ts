import { SYMPTOM_RULES, type SymptomRule } from '../../data/care/symptomRules';
import { SYMPTOM_IDS, type SymptomId } from '../../types/care';
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';

export interface Symptom extends SymptomRule {
  symptomId: SymptomId;
}

function selectApplicableSymptoms(
  { method, phase }: Pick<Project, 'method' | 'phase'>,
  symptomIds: readonly SymptomId[],
): Symptom[] {
  const rules = SYMPTOM_RULES[phase === 'active' ? method : phase];
  return symptomIds.flatMap((symptomId) => {
    const rule = rules[symptomId];
    return rule ? { symptomId, ...rule } : [];
  });
}

/** Returns the symptoms that apply to the project's method and phase. */
export function listSymptoms(
  project: Pick<Project, 'method' | 'phase'>,
): Symptom[] {
  return selectApplicableSymptoms(project, SYMPTOM_IDS);
}

/** Omits symptoms that are normal, or do not apply, in the current method and phase. */
export function listOpenSymptoms(
  project: Project,
  summary: LogSummary,
): Symptom[] {
  return selectApplicableSymptoms(
    project,
    summary.openSymptoms.map(({ symptomId }) => symptomId),
  ).filter(({ severity }) => severity !== 'ok');
}

export function isSymptomOpen(
  openSymptoms: readonly Symptom[],
  symptomId: SymptomId,
): boolean {
  return openSymptoms.some((symptom) => symptom.symptomId === symptomId);
}
