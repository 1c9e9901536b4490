import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ConfirmationOptions } from '../../hooks/dialogs/useDialogs';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { ActionButton } from '../controls/ActionButton';
import { Typography } from '../display/Typography';
import { Card } from '../layout/Card';
import { layoutStyles } from '../layout/layoutStyles';
import { WrappingRow } from '../layout/WrappingRow';
import { Backdrop } from './Backdrop';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onCancel,
}: ConfirmationDialogProps): ReactElement {
  return (
    <View
      role="alertdialog"
      aria-label={title}
      // A flattened view would not receive its children's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onCancel}
      style={[StyleSheet.absoluteFill, styles.container]}
    >
      <Backdrop onPress={onCancel} />
      <Card style={styles.dialog}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={layoutStyles.stack}
        >
          <Typography role="heading" variant="heading">
            {title}
          </Typography>
          <Typography color="mutedText">{message}</Typography>
        </ScrollView>
        <WrappingRow>
          <ActionButton
            label={cancelLabel}
            emphasis="tonal"
            onPress={onCancel}
            style={layoutStyles.grow}
          />
          <ActionButton
            label={confirmLabel}
            emphasis={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
            style={layoutStyles.grow}
          />
        </WrappingRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacingScale.lg,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: spacingScale.xl,
    padding: spacingScale.xl,
    borderRadius: radiusScale.sheet,
  },
});
