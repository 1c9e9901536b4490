import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStores } from '../../hooks/useAppStores';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { darkPalette, lightPalette } from '../../theme/palettes';
import { PaletteContext, usePalette } from '../../theme/ThemeContext';
import { ActionButton } from '../controls/ActionButton';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

const CONFIRMATION_TIMEOUT_MS = 6000;
const ERROR_TIMEOUT_MS = 15_000;

/** Shows the current feedback message on the focused screen. */
export const Snackbar = observer(function Snackbar({
  edge,
}: {
  edge: 'top' | 'bottom';
}): ReactElement | null {
  const { feedback, services } = useAppStores();
  const insets = useSafeAreaInsets();
  const invertedPalette = usePalette().isDark ? lightPalette : darkPalette;
  const message = useIsFocused() ? feedback.message : undefined;

  useAnnouncement(message?.text);
  useEffect(() => {
    if (!message) {
      return;
    }
    return services.clock.startTimer(
      () => feedback.dismissMessage(),
      message.isError ? ERROR_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS,
    );
  }, [feedback, message, services]);

  if (!message) {
    return null;
  }
  return (
    <PaletteContext value={invertedPalette}>
      <View
        style={[
          styles.snackbar,
          edge === 'top' ? { top: insets.top } : styles.bottom,
          {
            backgroundColor: invertedPalette.cardSurface,
            borderColor: invertedPalette.mutedText,
          },
        ]}
      >
        {message.isError ? (
          <Icon name="alert-octagon-outline" color="statusProblem" />
        ) : (
          <Icon name="check-circle-outline" color="statusOk" />
        )}
        <Typography
          role={message.isError ? 'alert' : 'status'}
          style={styles.text}
        >
          {message.text}
        </Typography>
        {message.undoAction ? (
          <ActionButton
            label="Undo"
            emphasis="link"
            isCompact
            onPress={() => void feedback.runUndoAction()}
          />
        ) : (
          <IconButton
            icon="close"
            label="Dismiss"
            onPress={() => feedback.dismissMessage()}
          />
        )}
      </View>
    </PaletteContext>
  );
});

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacingScale.lg,
    right: spacingScale.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    marginVertical: spacingScale.sm,
    padding: spacingScale.xs,
    paddingLeft: spacingScale.lg,
    borderWidth: 1,
    borderRadius: radiusScale.button,
  },
  bottom: { bottom: 0 },
  text: { flex: 1, paddingVertical: spacingScale.sm },
});
