import { v7 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { parseJson } from '../utils/parseJson';
import { splitIntoChunks } from '../utils/splitIntoChunks';

/** Android's SQLite allows 999 variables in one statement. */
export const MAX_KEYS_PER_CALL = 800;
export const QUARANTINE_PREFIX = 'quarantine/';
export const DATA_LOSS_KEY = 'dataLossId';

export type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'unreadable' };

/** Reads and writes JSON values, and quarantines those that are unreadable. */
export class JsonStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onQuarantine: (key: string) => void,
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

  /** Call before replacing a value that should exist but is missing. */
  recordDataLoss(): Promise<void> {
    return this.writeTexts([createDataLossEntry()]);
  }

  private async quarantineText(key: string, text: string): Promise<void> {
    await this.writeTexts([
      [`${QUARANTINE_PREFIX}${key}/${createUuid()}`, text],
      createDataLossEntry(),
    ]);
    this.onQuarantine(key);
  }
}

function createDataLossEntry(): [string, string] {
  return [DATA_LOSS_KEY, JSON.stringify(createUuid())];
}
