import type { ReactElement } from 'react';
import { ListRow } from '../../../components/controls/ListRow';
import { IconTile } from '../../../components/display/IconTile';
import { RowsCard } from '../../../components/layout/Card';
import { LoadingIndicator } from '../../../components/states/LoadingIndicator';
import { useDialogs } from '../../../hooks/dialogs/useDialogs';
import { useAppStores } from '../../../hooks/useAppStores';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { AccountSwitch } from '../../../stores/sync/SignInStore';
import { formatCount } from '../../../utils/formatCount';
import { StepLayout } from './StepLayout';

interface AccountSwitchStepProps {
  accountSwitch: AccountSwitch;
  onSignedIn: () => void;
}

function describeCopy({ absentPhotoCount }: AccountSwitch): string {
  const text = 'They stay here and sync to this account';
  return absentPhotoCount === 0
    ? `${text}.`
    : `${text}, without ${formatCount(absentPhotoCount, 'photo')} that you haven’t opened on this phone.`;
}

export function AccountSwitchStep({
  accountSwitch,
  onSignedIn,
}: AccountSwitchStepProps): ReactElement {
  const { signIn } = useAppStores();
  const { requestConfirmation } = useDialogs();
  const { email, previousEmail } = accountSwitch;
  const isPreviousAccountDeleted = previousEmail === email;

  const { runAction: switchAccount, isRunning } = useAsyncAction(
    async (localData: 'copy' | 'remove') => {
      await signIn.confirmAccountSwitch(localData);
      onSignedIn();
    },
  );

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove the batches?',
      message: isPreviousAccountDeleted
        ? 'The sync server no longer has them, so this may be the last copy. This can’t be undone.'
        : `Anything that hasn’t synced to ${previousEmail} is lost. This can’t be undone.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      switchAccount('remove');
    }
  }

  const previousOwner = isPreviousAccountDeleted
    ? 'an account that has since been deleted'
    : previousEmail;
  return (
    <StepLayout
      icon="account-switch-outline"
      title="Keep these batches?"
      message={`You’re signing in as ${email}, but the batches on this phone belong to ${previousOwner}. Nothing moves until you choose.`}
    >
      {isRunning ? (
        <LoadingIndicator label="Signing in" />
      ) : (
        <RowsCard>
          <ListRow
            leading={<IconTile icon="content-copy" color="statusOk" />}
            title="Copy them to this account"
            detail={describeCopy(accountSwitch)}
            onPress={() => switchAccount('copy')}
          />
          <ListRow
            leading={<IconTile icon="cellphone-remove" color="statusProblem" />}
            title="Remove them from this phone"
            detail="You’ll see only this account’s batches."
            onPress={() => void confirmRemoval()}
          />
        </RowsCard>
      )}
    </StepLayout>
  );
}
