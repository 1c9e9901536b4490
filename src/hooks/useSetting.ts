import { getUserMessage } from '../domain/errors';
import type {
  SettingName,
  SettingValues,
} from '../domain/records/settingSchemas';
import { useAppStores } from './useAppStores';

interface SettingProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** Binds a control to a setting. The calling component must be an observer. */
export function useSetting<Name extends SettingName>(
  name: Name,
): SettingProps<SettingValues[Name]> {
  const { feedback, preferences } = useAppStores();
  return {
    value: preferences.settings[name],
    onChange(value) {
      preferences
        .saveSetting(name, value)
        .catch((error: unknown) => feedback.showError(getUserMessage(error)));
    },
  };
}
