import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../../components/controls/ActionButton';
import { Typography } from '../../../components/display/Typography';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { CODE_LIFETIME_MINUTES } from '../../../domain/account/signInForms';
import { useHardwareBack } from '../../../hooks/useHardwareBack';
import { useCodeEntry } from '../useCodeEntry';
import { CodeField } from './CodeField';
import { StepLayout } from './StepLayout';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({
  email,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const entry = useCodeEntry(email, onSignedIn);
  useHardwareBack(onChangeEmail);
  const form = {
    submitForm: entry.submitCode,
    isSaving: entry.activeRequest === 'verify',
    saveError: entry.requestError,
  };
  return (
    <StepLayout
      icon="email-outline"
      title="Check your email"
      message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <CodeField
        value={entry.code}
        error={entry.fieldError}
        onChange={entry.changeCode}
      />
      <WrappingRow isJustified>
        {entry.secondsUntilResend > 0 ? (
          <Typography color="mutedText" style={styles.countdown}>
            Send again in {entry.secondsUntilResend} s
          </Typography>
        ) : (
          <ActionButton
            label="Send a new code"
            emphasis="link"
            isCompact
            isBusy={entry.activeRequest === 'resend'}
            onPress={entry.resendCode}
            style={styles.link}
          />
        )}
        <ActionButton
          label="Change address"
          emphasis="link"
          isCompact
          onPress={onChangeEmail}
          style={styles.link}
        />
      </WrappingRow>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
  link: { paddingHorizontal: 0 },
});
