import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  /** Writes and removals that still succeed. Set it to 0 for a full disk. */
  remainingWriteCount = Infinity;
  readCharacterCount = 0;
  writtenCharacterCount = 0;

  constructor(readonly values = new Map<string, string>()) {}

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    const entries: Record<string, string | null> = {};
    for (const key of keys) {
      const value = this.values.get(key) ?? null;
      entries[key] = value;
      this.readCharacterCount += value?.length ?? 0;
    }
    return entries;
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.consumeWrite();
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
      this.writtenCharacterCount += value.length;
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    this.consumeWrite();
    keys.forEach((key) => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return Array.from(this.values.keys());
  }

  private consumeWrite(): void {
    if (this.remainingWriteCount <= 0) {
      throw new Error('Simulated write failure: remainingWriteCount is 0');
    }
    this.remainingWriteCount -= 1;
  }
}
