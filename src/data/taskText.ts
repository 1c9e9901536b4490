import type { ReminderKind } from '../types/notification';
import type { GuidanceAction, GuidanceId } from './guidanceText';
import type { WeatherAdviceId } from './weatherText';

/** Actions that complete a task in one tap. `dismiss` logs no entry. */
export type CompletionAction = 'turn' | 'dismiss';
/** Actions that open a form. */
export type FormAction = 'reading' | GuidanceAction;
export type TaskAction = CompletionAction | FormAction;

export const TASK_ACTION_LABELS: Record<TaskAction, string> = {
  turn: 'Turned',
  dismiss: 'Done',
  reading: 'Log',
  changePhase: 'Move',
  harvest: 'Harvest',
};

export interface TaskText {
  title: string;
  action: TaskAction;
}

/** A reheat has no entry, because its guidance card provides the task. */
export const SCHEDULE_TASKS: Partial<Record<ReminderKind, TaskText>> = {
  turn: { title: 'Give it a turn', action: 'turn' },
  reading: { title: 'Take a reading', action: 'reading' },
  fermentEnd: { title: 'Move it to the soil', action: 'changePhase' },
};

export const HARVEST_TASK: TaskText = {
  title: 'Harvest it',
  action: 'harvest',
};

type GuidanceTasks = Partial<Record<GuidanceId, TaskText>>;

const SHADE_BIN_TASK: TaskText = {
  title: 'Cool or shade the bin',
  action: 'dismiss',
};
const INSULATE_BIN_TASK: TaskText = {
  title: 'Insulate the bin',
  action: 'dismiss',
};

/** Guidance that only advises waiting has no task. */
export const TEMPERATURE_TASKS: GuidanceTasks = {
  fireRisk: { title: 'Fire risk: cool it now', action: 'dismiss' },
  hotTooCool: { title: 'Turn and add greens', action: 'turn' },
  hotCooledUnturned: { title: 'Turn to see if it reheats', action: 'turn' },
  hotReadyToCure: { title: 'Ready to cure', action: 'changePhase' },
  hotTooWarm: { title: 'Turn to release heat', action: 'turn' },
  hotOverheated: { title: 'Turn, spread and water it', action: 'turn' },
  tumblerTooCool: { title: 'Add greens and spin', action: 'turn' },
  tumblerTooWarm: { title: 'Spin and vent', action: 'turn' },
  coldTooWarm: { title: 'Add browns', action: 'dismiss' },
  vermiTooCool: INSULATE_BIN_TASK,
  vermiTooWarm: { title: 'Air the bin and feed less', action: 'dismiss' },
  vermiOverheated: SHADE_BIN_TASK,
  johnsonSuTooWarm: {
    title: 'Shade it and clear the shafts',
    action: 'dismiss',
  },
  johnsonSuTooCool: { title: 'Insulate it', action: 'dismiss' },
  curingStillHot: { title: 'Still hot: keep it off plants', action: 'dismiss' },
  curingReheat: { title: 'Reheating: uncover it', action: 'dismiss' },
};

export const MOISTURE_TASKS: GuidanceTasks = {
  pileTooDry: { title: 'Add water', action: 'dismiss' },
  pileTooWet: { title: 'Add browns', action: 'dismiss' },
  vermiTooDry: { title: 'Mist the bedding', action: 'dismiss' },
  vermiTooWet: { title: 'Add dry bedding', action: 'dismiss' },
  johnsonSuTooDry: { title: 'Water it', action: 'dismiss' },
  johnsonSuTooWet: { title: 'Let it drain', action: 'dismiss' },
  curingTooDry: { title: 'Sprinkle it', action: 'dismiss' },
  curingTooWet: { title: 'Let it air', action: 'dismiss' },
};

export const WEATHER_TASKS: Record<WeatherAdviceId, TaskText> = {
  shadeBin: SHADE_BIN_TASK,
  insulateBin: INSULATE_BIN_TASK,
  coverPile: { title: 'Cover the pile', action: 'dismiss' },
  waterToday: { title: 'Water today', action: 'dismiss' },
};
