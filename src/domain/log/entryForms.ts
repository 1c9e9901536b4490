import { z } from 'zod';
import {
  type LocalDate,
  SQUEEZE_LEVELS,
  type SqueezeLevel,
  type Timestamp,
} from '../../types/compost';
import { getLocalDate } from '../calendar';
import type { DisplayFormat } from '../format/displayFormat';
import { formatNumber, formatTemperature } from '../format/formatQuantities';
import { TEMPERATURE_UNITS } from '../format/units';
import { createNumberField, noteFieldSchema } from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import { PERCENTAGE_LIMITS, TEMPERATURE_LIMITS_C } from '../limits';
import type { PhotoDraft } from '../photos/photoEntries';
import { isInRange } from '../ranges';
import type { RecordBody } from '../records/recordKinds';
import type { Photo } from './logEntry';
import { combineProbePoints } from './probePoints';

export const SQUEEZE_MOISTURE_PCT: Record<SqueezeLevel, number> = {
  dry: 30,
  damp: 50,
  wet: 70,
};

export interface EntryFormContext {
  startedAt: LocalDate;
  format: DisplayFormat;
  getCurrentTime: () => Timestamp;
}

/** Validates the time of a log entry. Null stands for the moment of saving. */
export function createEntryTimeSchema(
  { startedAt, getCurrentTime }: EntryFormContext,
  storedTime?: Timestamp,
): z.ZodType<Timestamp, Timestamp | null> {
  return z
    .number()
    .nullable()
    .transform((selectedTime, context) => {
      const now = getCurrentTime();
      // A time zone or clock change must not invalidate an untouched field.
      if (selectedTime === null || selectedTime === storedTime) {
        return selectedTime ?? now;
      }
      if (selectedTime > now) {
        context.addIssue('That time is in the future.');
      } else if (getLocalDate(selectedTime) < startedAt) {
        context.addIssue('That is before this batch was started.');
      }
      return selectedTime;
    });
}

function describeTemperatureLimits(
  typedValue: number,
  format: DisplayFormat,
): string {
  const { min, max } = TEMPERATURE_LIMITS_C;
  const message = `Enter a temperature from ${formatTemperature(min, format)} to ${formatTemperature(max, format)}.`;
  const otherUnit =
    TEMPERATURE_UNITS[format.temperatureUnit === 'C' ? 'F' : 'C'];
  return isInRange(otherUnit.convertToStored(typedValue), TEMPERATURE_LIMITS_C)
    ? `${message} If you meant ${formatNumber(typedValue, format, 1)}${otherUnit.symbol}, change the unit in Settings.`
    : message;
}

/** The stored photo, a newly selected one, or none. */
export type ReadingPhoto = Photo | PhotoDraft | null;

export interface ReadingFormValues {
  takenAt: Timestamp | null;
  tempC: string;
  /** The probe points that precede the one being typed in `tempC`. */
  probeTempsC: number[];
  moisturePct: string;
  squeezeLevel: SqueezeLevel | null;
  note: string;
  photo: ReadingPhoto;
  isTurned: boolean;
}

export interface ReadingInput {
  reading: Omit<RecordBody<'reading'>, 'photoId'>;
  photo: ReadingPhoto;
  isTurned: boolean;
}

export type MeasurementName = 'tempC' | 'moisturePct';

export interface ReadingFormDefinition extends FormDefinition<
  ReadingFormValues,
  ReadingInput
> {
  /** Parses one field while it is typed. Returns undefined if it is invalid. */
  parseMeasurement(name: MeasurementName, text: string): number | undefined;
}

export function defineReadingForm(
  context: EntryFormContext,
  stored?: RecordBody<'reading'>,
  storedPhoto?: Photo,
): ReadingFormDefinition {
  const { format } = context;
  const fields = {
    tempC: createNumberField({
      format,
      unit: TEMPERATURE_UNITS[format.temperatureUnit],
      limits: TEMPERATURE_LIMITS_C,
      describeLimits: (value) => describeTemperatureLimits(value, format),
      storedValue: stored?.probeTempsC ? undefined : stored?.tempC,
    }),
    moisturePct: createNumberField({
      format,
      limits: PERCENTAGE_LIMITS,
      describeLimits: () => 'Enter a moisture from 0% to 100%.',
      storedValue: stored?.squeezeLevel ? undefined : stored?.moisturePct,
    }),
  };

  const schema = z
    .object({
      takenAt: createEntryTimeSchema(context, stored?.takenAt),
      tempC: fields.tempC.schema,
      probeTempsC: z.array(z.number()),
      moisturePct: fields.moisturePct.schema,
      squeezeLevel: z.enum(SQUEEZE_LEVELS).nullable(),
      note: noteFieldSchema,
      photo: z.custom<ReadingPhoto>(),
      isTurned: z.boolean(),
    })
    .refine(
      ({ tempC, probeTempsC, moisturePct, squeezeLevel, note, photo }) =>
        photo !== null ||
        probeTempsC.length > 0 ||
        (tempC ?? moisturePct ?? squeezeLevel ?? note) !== undefined,
      {
        path: ['tempC'],
        message: 'Add a temperature, moisture, note or photo.',
      },
    )
    .transform(({ squeezeLevel, photo, isTurned, ...values }) => ({
      reading: {
        takenAt: values.takenAt,
        ...combineProbePoints(values.probeTempsC, values.tempC),
        moisturePct: squeezeLevel
          ? SQUEEZE_MOISTURE_PCT[squeezeLevel]
          : values.moisturePct,
        squeezeLevel: squeezeLevel ?? undefined,
        note: values.note,
      },
      photo,
      isTurned,
    }));

  return {
    schema,
    initialValues: {
      takenAt: stored?.takenAt ?? null,
      tempC: fields.tempC.initialText,
      probeTempsC: stored?.probeTempsC ?? [],
      moisturePct: fields.moisturePct.initialText,
      squeezeLevel: stored?.squeezeLevel ?? null,
      note: stored?.note ?? '',
      photo: storedPhoto ?? null,
      isTurned: false,
    },
    parseMeasurement: (name, text) => fields[name].schema.safeParse(text).data,
  };
}

interface TurnFormValues {
  turnedAt: Timestamp | null;
  note: string;
}

export function defineTurnForm(
  context: EntryFormContext,
  stored?: RecordBody<'turn'>,
): FormDefinition<TurnFormValues, RecordBody<'turn'>> {
  return {
    initialValues: {
      turnedAt: stored?.turnedAt ?? null,
      note: stored?.note ?? '',
    },
    schema: z.object({
      turnedAt: createEntryTimeSchema(context, stored?.turnedAt),
      note: noteFieldSchema,
    }),
  };
}
