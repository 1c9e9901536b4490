import type { z } from 'zod';
import type { Timestamp } from '../../types/compost';
import {
  careEventBodySchema,
  partialHarvestBodySchema,
  photoBodySchema,
  readingBodySchema,
  symptomBodySchema,
  turnBodySchema,
} from './logSchemas';
import {
  fillingBodySchema,
  harvestBodySchema,
  harvestNoteBodySchema,
  intervalBodySchema,
  phaseBodySchema,
  plannedLengthBodySchema,
  projectBodySchema,
} from './projectSchemas';
import { ingredientBodySchema, recipeBodySchema } from './recipeSchemas';
import { settingBodySchema } from './settingSchemas';

/** Kinds with few records. All of them are loaded at launch. */
const CATALOG_BODY_SCHEMAS = {
  project: projectBodySchema,
  phase: phaseBodySchema,
  plannedLength: plannedLengthBodySchema,
  harvest: harvestBodySchema,
  harvestNote: harvestNoteBodySchema,
  filling: fillingBodySchema,
  turnInterval: intervalBodySchema,
  readingInterval: intervalBodySchema,
  recipe: recipeBodySchema,
  ingredient: ingredientBodySchema,
  setting: settingBodySchema,
};

/** Kinds that form a project's history. They are loaded on demand. */
const LOG_BODY_SCHEMAS = {
  reading: readingBodySchema,
  turn: turnBodySchema,
  photo: photoBodySchema,
  careEvent: careEventBodySchema,
  symptom: symptomBodySchema,
  partialHarvest: partialHarvestBodySchema,
};

/** Every record kind. Storage, sync and export all derive from this table. */
export const BODY_SCHEMAS = { ...CATALOG_BODY_SCHEMAS, ...LOG_BODY_SCHEMAS };

export type CatalogKind = keyof typeof CATALOG_BODY_SCHEMAS;
export type LogKind = keyof typeof LOG_BODY_SCHEMAS;
export type RecordKind = CatalogKind | LogKind;

/** The kinds whose record has the id of its project. */
export const PROJECT_RECORD_KINDS = [
  'project',
  'phase',
  'plannedLength',
  'harvest',
  'harvestNote',
  'filling',
  'turnInterval',
  'readingInterval',
] as const satisfies CatalogKind[];

export type RecordBody<Kind extends RecordKind> = z.infer<
  (typeof BODY_SCHEMAS)[Kind]
>;

export function isRecordKind(kind: string): kind is RecordKind {
  return Object.hasOwn(BODY_SCHEMAS, kind);
}

export function isCatalogKind(kind: string): kind is CatalogKind {
  return Object.hasOwn(CATALOG_BODY_SCHEMAS, kind);
}

/** A record's transfer state on this device. It is stored but never synced. */
export interface OutboxState {
  syncState: 'pending' | 'synced' | 'failed';
  /** The server's message for a rejected record or upload. */
  syncError?: string;
  /** Photos only: whether the file has reached the server. */
  uploadState?: 'pending' | 'done' | 'failed';
  cloudRef?: string;
}

/** A record as rules and screens see it: its body and identity in one object. */
export type Entity<Kind extends RecordKind> = Kind extends RecordKind
  ? RecordBody<Kind> &
      OutboxState & { kind: Kind; id: string; updatedAt: Timestamp }
  : never;
