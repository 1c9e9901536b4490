import { useState } from 'react';
import {
  listComparableProjects,
  MAX_COMPARED_COUNT,
} from '../../domain/analytics/comparison';
import {
  countProjectsByMethod,
  type MethodCount,
} from '../../domain/analytics/summarizeProjects';
import type { ProjectState } from '../../domain/assessment/projectState';
import { useAppStores } from '../../hooks/useAppStores';
import type { Method } from '../../types/compost';

export interface ComparisonSelection {
  method: Method;
  methodCounts: MethodCount[];
  candidates: ProjectState[];
  /** In the order of selection. */
  selectedStates: ProjectState[];
  /** True from a refused selection until the selection changes. */
  isLimitExceeded: boolean;
  selectMethod: (method: Method) => void;
  toggleProject: (projectId: string) => void;
}

/** The calling component must be an observer. */
export function useComparisonSelection(
  initialProjectId?: string,
): ComparisonSelection {
  const { projects, services } = useAppStores();
  const { assessments } = projects;
  const methodCounts = countProjectsByMethod(assessments);
  const initialProject = assessments.find(
    ({ project }) => project.id === initialProjectId,
  )?.project;
  const [method, setMethod] = useState(
    initialProject?.method ?? methodCounts[0]?.method ?? 'hot',
  );
  const [selectedIds, setSelectedIds] = useState(
    initialProject ? [initialProject.id] : [],
  );
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);

  const candidates = listComparableProjects(assessments, method);
  // Omits a project that is deleted or has another method.
  const selectedStates = selectedIds.flatMap(
    (id) => candidates.find(({ project }) => project.id === id) ?? [],
  );

  function toggleProject(projectId: string): void {
    const ids = selectedStates.map(({ project }) => project.id);
    const nextIds = ids.includes(projectId)
      ? ids.filter((id) => id !== projectId)
      : [...ids, projectId];
    const isRefused = nextIds.length > MAX_COMPARED_COUNT;
    services.haptics.playFeedback(isRefused ? 'error' : 'selection');
    setIsLimitExceeded(isRefused);
    setSelectedIds(isRefused ? ids : nextIds);
  }

  function selectMethod(nextMethod: Method): void {
    setMethod(nextMethod);
    setIsLimitExceeded(false);
  }

  return {
    method,
    methodCounts,
    candidates,
    selectedStates,
    isLimitExceeded,
    selectMethod,
    toggleProject,
  };
}
