import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { TextField } from '../../../components/forms/TextField';
import { RowsCard } from '../../../components/layout/Card';
import { defineEmailForm } from '../../../domain/account/signInForms';
import { useSchemaForm } from '../../../hooks/forms/useSchemaForm';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppStores } from '../../../hooks/useAppStores';
import { StepLayout } from './StepLayout';

const NEW_SESSION_TEXT = {
  title: 'Sync your phones',
  message:
    'Use the same address on each phone. We’ll email you a code, so there’s no password.',
};
const EXPIRED_SESSION_TEXT = {
  title: 'Sign in again',
  message:
    'Everything you logged is safe on this phone. A new code gets sync going again.',
};

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export const EmailStep = observer(function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { session, signIn } = useAppStores();
  const navigation = useAppNavigation();
  const form = useSchemaForm({
    definition: defineEmailForm(initialEmail),
    async onSave({ email }) {
      await signIn.requestCode(email);
      return email;
    },
    onSaved: onCodeSent,
  });
  return (
    <StepLayout
      icon="cloud-sync-outline"
      {...(session.status === 'expired'
        ? EXPIRED_SESSION_TEXT
        : NEW_SESSION_TEXT)}
      footer={<SubmitButton form={form} label="Email me a code" />}
    >
      <TextField
        label="Email address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('email')}
      />
      <RowsCard>
        <ListRow
          icon="shield-check-outline"
          title="What sync stores"
          detail="Your batches, logs, photos, recipes and settings. They are used only to keep your own phones in step."
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowsCard>
    </StepLayout>
  );
});
