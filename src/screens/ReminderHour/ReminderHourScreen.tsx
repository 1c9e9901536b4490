import { range } from 'd3-array';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { LabeledField } from '../../components/forms/LabeledField';
import { SheetLayout } from '../../components/layout/SheetLayout';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { formatReminderHour } from '../../domain/reminders/formatReminderHour';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { spacingScale } from '../../theme/metrics';

const HOURS_BY_PERIOD = {
  Morning: range(6, 12),
  Afternoon: range(12, 18),
  Evening: range(18, 24),
  Night: range(0, 6),
};

export const ReminderHourScreen = observer(
  function ReminderHourScreen(): ReactElement {
    const { preferences } = useAppStores();
    const navigation = useAppNavigation();
    const { runAction: selectHour } = useAsyncAction(async (hour: number) => {
      await preferences.saveSetting('reminderHour', hour);
      navigation.goBack();
    });

    return (
      <SheetLayout title="Remind me at">
        <View role="radiogroup" aria-label="Hour" style={styles.periods}>
          {Object.entries(HOURS_BY_PERIOD).map(([period, hours]) => (
            <LabeledField key={period} label={period}>
              <WrappingRow>
                {hours.map((hour) => (
                  <Chip
                    key={hour}
                    role="radio"
                    label={formatReminderHour(hour, preferences.format)}
                    isSelected={hour === preferences.settings.reminderHour}
                    onPress={() => selectHour(hour)}
                    style={styles.hour}
                  />
                ))}
              </WrappingRow>
            </LabeledField>
          ))}
        </View>
      </SheetLayout>
    );
  },
);

const styles = StyleSheet.create({
  periods: { gap: spacingScale.md },
  hour: { flexGrow: 1, minWidth: '30%' },
});
