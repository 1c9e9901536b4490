import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { PressableArea } from '../../../../components/controls/PressableArea';
import { Icon } from '../../../../components/display/Icon';
import { Typography } from '../../../../components/display/Typography';
import { layoutStyles } from '../../../../components/layout/layoutStyles';
import { WEATHER_CREDIT } from '../../../../data/weatherText';
import { formatAge } from '../../../../domain/format/formatDates';
import {
  getFreshness,
  type WeatherSnapshot,
} from '../../../../domain/weather/forecast';
import { useAppStores } from '../../../../hooks/useAppStores';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { spacingScale } from '../../../../theme/metrics';

/** The age of a forecast that cannot be refreshed, and the link to its source. */
export const ForecastFooter = observer(function ForecastFooter({
  snapshot,
}: {
  snapshot: WeatherSnapshot;
}): ReactElement {
  const { sync, time } = useAppStores();
  const isAgeVisible =
    !sync.isOnline || getFreshness(snapshot, time.now) === 'stale';
  const { runAction: openSource } = useAsyncAction(
    () => Linking.openURL(WEATHER_CREDIT.url),
    'Tilth couldn’t open your browser.',
  );
  return (
    <>
      {isAgeVisible && (
        <Typography
          variant="caption"
          color="statusAttention"
          style={styles.age}
        >
          Forecast from {formatAge(snapshot.fetchedAt, time.now)}
        </Typography>
      )}
      <PressableArea role="link" onPress={openSource} style={styles.credit}>
        <Typography
          variant="caption"
          color="mutedText"
          style={layoutStyles.fill}
        >
          {WEATHER_CREDIT.label}
        </Typography>
        <Icon name="open-in-new" size={16} color="mutedText" />
      </PressableArea>
    </>
  );
});

const styles = StyleSheet.create({
  age: { marginTop: spacingScale.md, marginBottom: -spacingScale.sm },
  credit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingVertical: spacingScale.sm,
    marginBottom: -spacingScale.xs,
  },
});
