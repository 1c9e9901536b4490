import { z } from 'zod';
import {
  PROCESS_STANDARDS,
  PROCESS_SYSTEMS,
} from '../processRecord/processRules';

/** Each setting is one record, whose id is the setting's name. */
export const settingBodySchema = z.object({ value: z.unknown() });

export const settingsSchema = z.object({
  temperatureUnit: z.enum(['C', 'F']),
  unitSystem: z.enum(['metric', 'us']),
  appearance: z.enum(['system', 'light', 'dark']),
  textSize: z.enum(['standard', 'large', 'largest']),
  pinnedProjectId: z.string().nullable(),
  reminderHour: z.int().min(0).max(23),
  isTurnReminderOn: z.boolean(),
  isReadingReminderOn: z.boolean(),
  isFermentEndReminderOn: z.boolean(),
  isDrainReminderOn: z.boolean(),
  isReheatReminderOn: z.boolean(),
  processStandard: z.enum(PROCESS_STANDARDS),
  processSystem: z.enum(PROCESS_SYSTEMS),
});

export type SettingValues = z.infer<typeof settingsSchema>;
export type SettingName = keyof SettingValues;

/** The unit settings are absent, because they default from the locale. */
export const DEFAULT_SETTINGS: Omit<
  SettingValues,
  'temperatureUnit' | 'unitSystem'
> = {
  appearance: 'system',
  textSize: 'standard',
  pinnedProjectId: null,
  reminderHour: 9,
  isTurnReminderOn: true,
  isReadingReminderOn: true,
  isFermentEndReminderOn: true,
  isDrainReminderOn: true,
  isReheatReminderOn: true,
  processStandard: 'usda',
  processSystem: 'turned',
};
