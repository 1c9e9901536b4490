import type { LinkSource } from '../../../src/services/reminders/ReminderServices';

export class FakeLinkSource implements LinkSource {
  initialUrl: string | null = null;
  private readonly listeners = new Set<(url: string) => void>();

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribeToUrls(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitUrl(url: string): void {
    this.listeners.forEach((listener) => listener(url));
  }
}
