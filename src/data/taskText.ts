import type { ReminderKind } from '../types/notification';
import type { GuidanceAction, GuidanceId } from './guidanceText';
import type { WeatherAdviceId } from './weatherText';

/** Actions that complete a task in one tap. `dismiss` logs no entry. */
export type CompletionAction =
  'turn' | 'water' | 'drain' | 'resolve' | 'dismiss';
/** Actions that open a form. */
type FormAction = 'reading' | GuidanceAction;
export type TaskAction = CompletionAction | FormAction;

export const TASK_ACTION_LABELS: Record<TaskAction, string> = {
  turn: 'Turned',
  water: 'Watered',
  drain: 'Drained',
  resolve: 'Resolved',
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
  drain: { title: 'Drain the liquid', action: 'drain' },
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
const CURE_TASK: TaskText = { title: 'Ready to cure', action: 'changePhase' };
const ADD_BROWNS_TASK: TaskText = { title: 'Add browns', action: 'dismiss' };
const ADD_BEDDING_TASK: TaskText = {
  title: 'Add dry bedding',
  action: 'dismiss',
};

/** Guidance that only advises waiting has no task. */
export const TEMPERATURE_TASKS: GuidanceTasks = {
  fireRisk: { title: 'Fire risk: cool it now', action: 'dismiss' },
  hotTooCool: { title: 'Turn and add greens', action: 'turn' },
  hotCooledUnturned: { title: 'Turn to see if it reheats', action: 'turn' },
  hotReadyToCure: CURE_TASK,
  hotTooWarm: { title: 'Turn to release heat', action: 'turn' },
  hotOverheated: { title: 'Turn, spread and water it', action: 'turn' },
  tumblerTooCool: { title: 'Add greens and spin', action: 'turn' },
  tumblerCooledUnturned: { title: 'Spin to see if it reheats', action: 'turn' },
  tumblerReadyToCure: CURE_TASK,
  tumblerTooWarm: { title: 'Spin and vent', action: 'turn' },
  coldTooWarm: ADD_BROWNS_TASK,
  vermiTooCool: INSULATE_BIN_TASK,
  vermiTooWarm: { title: 'Air the bin and feed less', action: 'dismiss' },
  vermiOverheated: SHADE_BIN_TASK,
  johnsonSuTooWarm: {
    title: 'Shade it and clear the shafts',
    action: 'dismiss',
  },
  johnsonSuTooCool: { title: 'Insulate it', action: 'dismiss' },
  curingStillHot: { title: 'Still hot: keep it off plants', action: 'dismiss' },
  curingReheat: { title: 'Reheating: let it air', action: 'dismiss' },
  hotCoolingTrend: { title: 'Turn before it cools', action: 'turn' },
  hotWarmingTrend: { title: 'Turn to release heat', action: 'turn' },
  tumblerCoolingTrend: { title: 'Spin and move into the sun', action: 'turn' },
  tumblerWarmingTrend: { title: 'Spin and vent', action: 'turn' },
  coldCoolingTrend: { title: 'Cover it against frost', action: 'dismiss' },
  coldWarmingTrend: ADD_BROWNS_TASK,
  vermiCoolingTrend: INSULATE_BIN_TASK,
  vermiWarmingTrend: SHADE_BIN_TASK,
  johnsonSuCoolingTrend: { title: 'Wrap the sides', action: 'dismiss' },
  johnsonSuWarmingTrend: { title: 'Check the air shafts', action: 'dismiss' },
};

export const MOISTURE_TASKS: GuidanceTasks = {
  pileTooDry: { title: 'Add water', action: 'water' },
  pileTooWet: ADD_BROWNS_TASK,
  vermiTooDry: { title: 'Mist the bedding', action: 'water' },
  vermiTooWet: ADD_BEDDING_TASK,
  johnsonSuTooDry: { title: 'Water it', action: 'water' },
  johnsonSuTooWet: { title: 'Let it drain', action: 'dismiss' },
  curingTooDry: { title: 'Sprinkle it', action: 'water' },
  curingTooWet: { title: 'Let it air', action: 'dismiss' },
  dryingTrend: { title: 'Water it lightly', action: 'water' },
  pileWettingTrend: ADD_BROWNS_TASK,
  vermiWettingTrend: ADD_BEDDING_TASK,
  restingWettingTrend: { title: 'Hold the water', action: 'dismiss' },
};

export const WEATHER_TASKS: Record<WeatherAdviceId, TaskText> = {
  shadeBin: SHADE_BIN_TASK,
  insulateBin: INSULATE_BIN_TASK,
  coverPile: { title: 'Cover the pile', action: 'dismiss' },
  waterToday: { title: 'Water today', action: 'water' },
};
