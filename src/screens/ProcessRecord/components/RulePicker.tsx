import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Typography } from '../../../components/display/Typography';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import {
  describeRule,
  STANDARD_LABELS,
  SYSTEM_LABELS,
} from '../../../domain/processRecord/describeRule';
import {
  PROCESS_STANDARDS,
  PROCESS_SYSTEMS,
  type ProcessRule,
} from '../../../domain/processRecord/processRules';
import { useSetting } from '../../../hooks/useSetting';
import { spacingScale } from '../../../theme/metrics';

const STANDARD_OPTIONS = PROCESS_STANDARDS.map((value) => ({
  value,
  label: STANDARD_LABELS[value].name,
}));
const SYSTEM_OPTIONS = PROCESS_SYSTEMS.map((value) => ({
  value,
  label: SYSTEM_LABELS[value].name,
}));

interface RulePickerProps {
  rule: ProcessRule;
  format: DisplayFormat;
}

export const RulePicker = observer(function RulePicker({
  rule,
  format,
}: RulePickerProps): ReactElement {
  const standard = useSetting('processStandard');
  const system = useSetting('processSystem');
  return (
    <View style={styles.picker}>
      <ChipGroup
        label="Rule"
        options={STANDARD_OPTIONS}
        isStretched
        {...standard}
      />
      <ChipGroup
        label="Kind of pile"
        options={SYSTEM_OPTIONS}
        isStretched
        {...system}
      />
      <Typography variant="caption" color="mutedText">
        {describeRule(rule, format)}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: spacingScale.sm },
});
