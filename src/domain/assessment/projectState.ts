import type { LocalDate } from '../../types/compost';
import type { LogSummary } from '../log/logSummary';
import type { Project } from '../project/project';
import type { Conditions } from './conditions';
import type { Countdown } from './countdown';

/** The input of the guidance rules: a project evaluated on one date. */
export interface ProjectState {
  project: Project;
  summary: LogSummary;
  today: LocalDate;
  dayCount: number;
  conditions: Conditions;
  countdown: Countdown;
}
