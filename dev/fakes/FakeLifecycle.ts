import type { SettingValues } from '../../src/domain/records/settingSchemas';
import type { AppLifecycle } from '../../src/services/AppLifecycle';

export class FakeLifecycle implements AppLifecycle {
  isSplashVisible = true;
  systemSettingsOpenCount = 0;
  appearance: SettingValues['appearance'] = 'system';
  private readonly listeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  hideSplash(): void {
    this.isSplashVisible = false;
  }

  setAppearance(appearance: SettingValues['appearance']): void {
    this.appearance = appearance;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }

  emitForeground(): void {
    this.listeners.forEach((listener) => listener());
  }
}
