import { z } from 'zod';
import { METHOD_PROFILES } from '../../data/methodProfiles';
import {
  type LocalDate,
  type Method,
  METHODS,
  type Timestamp,
} from '../../types/compost';
import { getLocalDate } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatCalendarDate } from '../format/formatDates';
import { formatNumber, formatVolume } from '../format/formatQuantities';
import { VOLUME_UNITS } from '../format/units';
import {
  createDayCountField,
  createNumberField,
  nameFieldSchema,
  noteFieldSchema,
} from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import {
  INTERVAL_DAYS_LIMITS,
  LATITUDE_LIMITS,
  LONGITUDE_LIMITS,
  VOLUME_LIMITS_L,
} from '../limits';
import {
  type RecipeSnapshot,
  recipeSnapshotSchema,
} from '../records/recipeSchemas';
import type { ProjectInput } from './project';

export const COORDINATE_DECIMAL_COUNT = 2;

export interface ProjectFormValues {
  name: string;
  method: Method;
  isOutdoor: boolean;
  lat: string;
  lon: string;
  startedAt: LocalDate;
  recipe: RecipeSnapshot | null;
  volumeL: string;
  isFilling: boolean;
  turnIntervalDays: string;
  readingIntervalDays: string;
  note: string;
}

interface ProjectFormContext {
  today: LocalDate;
  format: DisplayFormat;
  /** The project's earliest log entry, phase change or `filledAt`. */
  firstEventAt?: Timestamp;
}

function createStartDateSchema(
  { today, format, firstEventAt }: ProjectFormContext,
  storedDate?: LocalDate,
): z.ZodType<LocalDate, LocalDate> {
  const firstEventDate =
    firstEventAt === undefined ? undefined : getLocalDate(firstEventAt);
  return z.iso.date().superRefine((date, context) => {
    if (date === storedDate) {
      return;
    }
    if (date > today) {
      context.addIssue('The start date can’t be in the future.');
    } else if (firstEventDate !== undefined && date > firstEventDate) {
      context.addIssue(
        `This batch’s log begins on ${formatCalendarDate(firstEventDate, today, format)}, so it can’t start later than that.`,
      );
    }
  });
}

/** Clears the fields that the form hides for this method and location. */
function clearHiddenFields(values: ProjectFormValues): ProjectFormValues {
  const { supportsFilling, turnIntervalDays } = METHOD_PROFILES[values.method];
  return {
    ...values,
    ...(!values.isOutdoor && { lat: '', lon: '' }),
    ...(!supportsFilling && { isFilling: false }),
    ...(turnIntervalDays === undefined && { turnIntervalDays: '' }),
  };
}

export function isOutdoorByDefault(method: Method): boolean {
  return method !== 'bokashi';
}

export function defineProjectForm(
  context: ProjectFormContext,
  stored: Partial<ProjectInput> = {},
): FormDefinition<ProjectFormValues, ProjectInput> {
  const { format, today } = context;
  const latitude = createNumberField({
    format,
    limits: LATITUDE_LIMITS,
    describeLimits: () => 'Latitude runs from −90 to 90.',
    storedValue: stored.lat,
    maxDecimalCount: COORDINATE_DECIMAL_COUNT,
  });
  const longitude = createNumberField({
    format,
    limits: LONGITUDE_LIMITS,
    describeLimits: () => 'Longitude runs from −180 to 180.',
    storedValue: stored.lon,
    maxDecimalCount: COORDINATE_DECIMAL_COUNT,
  });
  const volumeUnit = VOLUME_UNITS[format.unitSystem];
  const volume = createNumberField({
    format,
    unit: volumeUnit,
    limits: VOLUME_LIMITS_L,
    describeLimits: () =>
      `Enter a volume from ${formatNumber(volumeUnit.convertToDisplay(VOLUME_LIMITS_L.min), format, 2)} to ${formatVolume(VOLUME_LIMITS_L.max, format)}.`,
    storedValue: stored.volumeL,
  });
  const turnInterval = createDayCountField(
    format,
    INTERVAL_DAYS_LIMITS,
    stored.turnIntervalDays,
  );
  const readingInterval = createDayCountField(
    format,
    INTERVAL_DAYS_LIMITS,
    stored.readingIntervalDays,
  );
  const method = stored.method ?? 'hot';

  const fieldsSchema = z
    .object({
      name: nameFieldSchema,
      method: z.enum(METHODS),
      isOutdoor: z.boolean(),
      lat: latitude.schema,
      lon: longitude.schema,
      startedAt: createStartDateSchema(context, stored.startedAt),
      recipe: recipeSnapshotSchema
        .nullable()
        .transform((recipe) => recipe ?? undefined),
      volumeL: volume.schema,
      isFilling: z.boolean(),
      turnIntervalDays: turnInterval.schema,
      readingIntervalDays: readingInterval.schema,
      note: noteFieldSchema,
    })
    .refine(({ lat, lon }) => lat !== undefined || lon === undefined, {
      path: ['lat'],
      message: 'Enter the latitude too.',
    })
    .refine(({ lat, lon }) => lon !== undefined || lat === undefined, {
      path: ['lon'],
      message: 'Enter the longitude too.',
    });

  return {
    schema: z
      .custom<ProjectFormValues>()
      .transform(clearHiddenFields)
      .pipe(fieldsSchema),
    initialValues: {
      name: stored.name ?? '',
      method,
      isOutdoor: stored.isOutdoor ?? isOutdoorByDefault(method),
      lat: latitude.initialText,
      lon: longitude.initialText,
      startedAt: stored.startedAt ?? today,
      recipe: stored.recipe ?? null,
      volumeL: volume.initialText,
      isFilling: stored.isFilling ?? false,
      turnIntervalDays: turnInterval.initialText,
      readingIntervalDays: readingInterval.initialText,
      note: stored.note ?? '',
    },
  };
}
