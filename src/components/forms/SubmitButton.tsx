import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import { ActionButton } from '../controls/ActionButton';
import { InlineMessage } from '../display/InlineMessage';
import { layoutStyles } from '../layout/layoutStyles';
import { WrappingRow } from '../layout/WrappingRow';
import { FieldError } from './FieldError';

interface SubmitButtonProps {
  form: {
    submitForm: () => void;
    isSaving: boolean;
    saveError?: string;
    hasFieldErrors?: boolean;
  };
  label?: string;
  /** For a long form, whose invalid field may be scrolled out of view. */
  showsErrorHint?: boolean;
  /** Secondary actions, shown beside the button. */
  children?: ReactNode;
}

/** A form's main button, below the reason why the last save failed. */
export function SubmitButton({
  form,
  label = 'Save',
  showsErrorHint = false,
  children,
}: SubmitButtonProps): ReactElement {
  return (
    <View style={styles.container}>
      {showsErrorHint && form.hasFieldErrors && (
        <FieldError error="Check the fields marked in red." />
      )}
      {form.saveError !== undefined && (
        <InlineMessage status="problem" text={form.saveError} />
      )}
      <WrappingRow>
        <ActionButton
          label={label}
          isBusy={form.isSaving}
          onPress={form.submitForm}
          style={layoutStyles.grow}
        />
        {children}
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm },
});
