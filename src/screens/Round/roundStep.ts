import type { Project } from '../../domain/project/project';
import type { UndoAction } from '../../stores/FeedbackStore';

/** What happened to one project of a round. */
export type RoundStep =
  | { outcome: 'skipped'; project: Project }
  | {
      outcome: 'saved';
      project: Project;
      isFireRisk: boolean;
      undoAction: UndoAction;
    };
