import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { LabeledField } from '../../../components/forms/LabeledField';
import type {
  SettingName,
  SettingValues,
} from '../../../domain/records/settingSchemas';
import { useSetting } from '../../../hooks/useSetting';

interface SettingChoiceProps<Name extends SettingName> {
  name: Name;
  label: string;
  options: { value: SettingValues[Name]; label: string }[];
}

export const SettingChoice = observer(function SettingChoice<
  Name extends SettingName,
>({ name, label, options }: SettingChoiceProps<Name>): ReactElement {
  const setting = useSetting(name);
  return (
    <LabeledField label={label}>
      <ChipGroup label={label} options={options} isStretched {...setting} />
    </LabeledField>
  );
});
