import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../components/display/Typography';
import type { StepDescription } from '../../../domain/recipes/describeBalanceSteps';
import { spacingScale } from '../../../theme/metrics';

export function StepResult({ title, body }: StepDescription): ReactElement {
  return (
    <View accessible style={styles.result}>
      <Typography variant="heading">{title}</Typography>
      <Typography color="mutedText">{body}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  result: { paddingVertical: spacingScale.md },
});
