import { z } from 'zod';
import {
  type LocalDate,
  type Method,
  METHODS,
  type Timestamp,
} from '../../types/compost';
import { getLocalDate } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatCalendarDate } from '../format/formatDates';
import { formatVolume } from '../format/formatQuantities';
import { VOLUME_UNITS } from '../format/units';
import {
  createNumberField,
  nameFieldSchema,
  noteFieldSchema,
} from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import { LATITUDE_LIMITS, LONGITUDE_LIMITS, VOLUME_LIMITS_L } from '../limits';
import {
  type RecipeSnapshot,
  recipeSnapshotSchema,
} from '../records/recipeSchemas';
import type { RecordBody } from '../records/recordKinds';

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
  note: string;
}

interface ProjectFormContext {
  today: LocalDate;
  format: DisplayFormat;
  /** The project's earliest log entry or phase change. */
  firstEventAt?: Timestamp;
}

function createStartDateSchema(
  { today, format, firstEventAt }: ProjectFormContext,
  storedDate?: LocalDate,
): z.ZodType<LocalDate, LocalDate> {
  return z.iso.date().superRefine((date, context) => {
    if (date === storedDate) {
      return;
    }
    if (date > today) {
      context.addIssue('The start date can’t be in the future.');
    } else if (
      firstEventAt !== undefined &&
      date > getLocalDate(firstEventAt)
    ) {
      const firstDate = formatCalendarDate(
        getLocalDate(firstEventAt),
        today,
        format,
      );
      context.addIssue(
        `This batch’s log begins on ${firstDate}, so it can’t start later than that.`,
      );
    }
  });
}

export function defineProjectForm(
  context: ProjectFormContext,
  stored: Partial<RecordBody<'project'>> = {},
): FormDefinition<ProjectFormValues, RecordBody<'project'>> {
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
  const volume = createNumberField({
    format,
    unit: VOLUME_UNITS[format.unitSystem],
    limits: VOLUME_LIMITS_L,
    describeLimits: () =>
      `Enter a volume above 0, up to ${formatVolume(VOLUME_LIMITS_L.max, format)}.`,
    storedValue: stored.volumeL,
  });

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
    // An indoor project's coordinate fields are hidden, so they are discarded.
    schema: z
      .custom<ProjectFormValues>()
      .transform((values) =>
        values.isOutdoor ? values : { ...values, lat: '', lon: '' },
      )
      .pipe(fieldsSchema),
    initialValues: {
      name: stored.name ?? '',
      method: stored.method ?? 'hot',
      isOutdoor: stored.isOutdoor ?? true,
      lat: latitude.initialText,
      lon: longitude.initialText,
      startedAt: stored.startedAt ?? today,
      recipe: stored.recipe ?? null,
      volumeL: volume.initialText,
      note: stored.note ?? '',
    },
  };
}
