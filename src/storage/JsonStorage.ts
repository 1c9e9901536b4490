import { v7 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { parseJson } from '../utils/parseJson';
import { splitIntoChunks } from '../utils/splitIntoChunks';

/** Android's SQLite allows 999 variables in one statement. */
export const MAX_KEYS_PER_CALL = 800;
export const QUARANTINE_PREFIX = 'quarantine/';
const DATA_LOSS_KEY = 'dataLossId';
/** Exists until the user has dismissed the report of the latest loss. */
const UNACKNOWLEDGED_LOSS_KEY = 'unacknowledgedDataLossId';
export const DATA_LOSS_KEYS = [DATA_LOSS_KEY, UNACKNOWLEDGED_LOSS_KEY];

export type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'unreadable' };

/** Reads and writes JSON values, and quarantines those that are unreadable. */
export class JsonStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onDataLoss: () => void,
  ) {}

  /**
   * Returns one result per key. An unreadable value has been copied to the
   * quarantine by the time it is reported, so the caller may replace it.
   */
  async readValues<Value>(
    keys: string[],
    isValid: (value: unknown) => value is Value,
  ): Promise<ReadResult<Value>[]> {
    const results: ReadResult<Value>[] = [];
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      const texts = await this.storage.getMany(chunk);
      for (const key of chunk) {
        const text = texts[key] ?? null;
        if (text === null) {
          results.push({ status: 'missing' });
          continue;
        }
        const value = parseJson(text);
        if (isValid(value)) {
          results.push({ status: 'found', value });
        } else {
          await this.quarantineText(key, text);
          results.push({ status: 'unreadable' });
        }
      }
    }
    return results;
  }

  /** Atomic. Each entry is a key and its JSON text. */
  writeTexts(entries: [string, string][]): Promise<void> {
    return this.storage.setMany(Object.fromEntries(entries));
  }

  async removeKeys(keys: string[]): Promise<void> {
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      await this.storage.removeMany(chunk);
    }
  }

  async hasKey(key: string): Promise<boolean> {
    const texts = await this.storage.getMany([key]);
    return Boolean(texts[key]);
  }

  async findStoredKeys(keys: string[]): Promise<Set<string>> {
    const storedKeys = new Set<string>();
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      const texts = await this.storage.getMany(chunk);
      chunk.filter((key) => texts[key]).forEach((key) => storedKeys.add(key));
    }
    return storedKeys;
  }

  async listKeys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** Returns the original text of each quarantined value, by quarantine key. */
  async readQuarantine(): Promise<Record<string, string | null>> {
    const texts = {};
    const keys = await this.listKeys(QUARANTINE_PREFIX);
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      Object.assign(texts, await this.storage.getMany(chunk));
    }
    return texts;
  }

  /** Returns an id that changes each time that a stored value is lost. */
  async readDataLossId(): Promise<string | undefined> {
    const texts = await this.storage.getMany([DATA_LOSS_KEY]);
    return texts[DATA_LOSS_KEY] ?? undefined;
  }

  /** True from the first lost value until all records are erased. */
  hasDataLoss(): Promise<boolean> {
    return this.hasKey(DATA_LOSS_KEY);
  }

  hasUnacknowledgedDataLoss(): Promise<boolean> {
    return this.hasKey(UNACKNOWLEDGED_LOSS_KEY);
  }

  acknowledgeDataLoss(): Promise<void> {
    return this.removeKeys([UNACKNOWLEDGED_LOSS_KEY]);
  }

  /** Call before replacing a lost value. `entries` join the same write. */
  async recordDataLoss(entries: [string, string][] = []): Promise<void> {
    const idText = JSON.stringify(createUuid());
    await this.writeTexts([
      ...entries,
      [DATA_LOSS_KEY, idText],
      [UNACKNOWLEDGED_LOSS_KEY, idText],
    ]);
    this.onDataLoss();
  }

  /** Keeps `text`, which is all or part of the unreadable value at `key`. */
  quarantineText(key: string, text: string): Promise<void> {
    return this.recordDataLoss([
      [`${QUARANTINE_PREFIX}${key}/${createUuid()}`, text],
    ]);
  }
}
