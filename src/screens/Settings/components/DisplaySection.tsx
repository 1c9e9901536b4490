import type { ReactElement } from 'react';
import { GroupHeading } from '../../../components/display/GroupHeading';
import { Card } from '../../../components/layout/Card';
import { SettingChoice } from './SettingChoice';

export function DisplaySection(): ReactElement {
  return (
    <>
      <GroupHeading title="Units" />
      <Card>
        <SettingChoice
          name="temperatureUnit"
          label="Temperature"
          options={[
            { value: 'C', label: '°C' },
            { value: 'F', label: '°F' },
          ]}
        />
        <SettingChoice
          name="unitSystem"
          label="Weight, volume and rain"
          options={[
            { value: 'metric', label: 'kg, L, mm' },
            { value: 'us', label: 'lb, gal, in' },
          ]}
        />
      </Card>
      <GroupHeading title="Display" />
      <Card>
        <SettingChoice
          name="appearance"
          label="Appearance"
          options={[
            { value: 'system', label: 'System' },
            { value: 'light', label: 'Light' },
            { value: 'dark', label: 'Dark' },
          ]}
        />
        <SettingChoice
          name="textSize"
          label="Text size"
          options={[
            { value: 'standard', label: 'Standard' },
            { value: 'large', label: 'Large' },
            { value: 'largest', label: 'Largest' },
          ]}
        />
      </Card>
    </>
  );
}
