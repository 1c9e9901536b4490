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
  const codeEntry = useCodeEntry(email, onSignedIn);
  useHardwareBack(onChangeEmail);
  const form = {
    submitForm: codeEntry.submitCode,
    isSaving: codeEntry.activeRequest === 'verify',
    saveError: codeEntry.requestError,
  };
  return (
    <StepLayout
      icon="email-outline"
      title="Check your email"
      message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
      footer={<SubmitButton form={form} label="Sign in" />}
    >
      <CodeField
        value={codeEntry.code}
        error={codeEntry.fieldError}
        onChange={codeEntry.changeCode}
      />
      <WrappingRow isJustified>
        {codeEntry.secondsUntilResend > 0 ? (
          <Typography color="mutedText" style={styles.countdown}>
            Send again in {codeEntry.secondsUntilResend} s
          </Typography>
        ) : (
          <ActionButton
            label="Send a new code"
            emphasis="link"
            isCompact
            isBusy={codeEntry.activeRequest === 'resend'}
            onPress={codeEntry.resendCode}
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
