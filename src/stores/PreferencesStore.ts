import { compareShallow, computed, makeObservable } from 'mobx';
import type { DisplayFormat } from '../domain/format/displayFormat';
import {
  DEFAULT_SETTINGS,
  type SettingName,
  type SettingValues,
  settingsSchema,
} from '../domain/records/settingSchemas';
import { buildUpsert, type RecordWriter } from '../storage/RecordWriter';
import type { CatalogStore } from './CatalogStore';

export class PreferencesStore {
  constructor(
    private readonly catalog: CatalogStore,
    private readonly writer: RecordWriter,
    private readonly localeFormat: DisplayFormat,
  ) {
    makeObservable(this, {
      settings: computed({ equals: compareShallow, keepAlive: true }),
      format: computed({ equals: compareShallow, keepAlive: true }),
    });
  }

  /** A stored value that this version does not support reads as the default. */
  get settings(): SettingValues {
    const { temperatureUnit, unitSystem } = this.localeFormat;
    const settings = { ...DEFAULT_SETTINGS, temperatureUnit, unitSystem };
    for (const [name, schema] of Object.entries(settingsSchema.shape)) {
      const stored = this.catalog.findEntity('setting', name);
      if (stored && schema.safeParse(stored.value).success) {
        Object.assign(settings, { [name]: stored.value });
      }
    }
    return settings;
  }

  get format(): DisplayFormat {
    const { temperatureUnit, unitSystem } = this.settings;
    return { ...this.localeFormat, temperatureUnit, unitSystem };
  }

  saveSetting<Name extends SettingName>(
    name: Name,
    value: SettingValues[Name],
  ): Promise<void> {
    return this.writer.saveEdits([
      buildUpsert({ kind: 'setting', id: name }, { value }),
    ]);
  }
}
