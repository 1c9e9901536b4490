import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStores } from '../../hooks/useAppStores';
import { AccountSwitchStep } from './components/AccountSwitchStep';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export const SignInScreen = observer(function SignInScreen(): ReactElement {
  const { feedback, session, signIn } = useAppStores();
  const navigation = useAppNavigation();
  const [email, setEmail] = useState(session.owner?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  // Closing the screen without an answer leaves the local data as it is.
  useEffect(() => () => signIn.cancelAccountSwitch(), [signIn]);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  function finishSignIn(): void {
    // The user may have closed the screen while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    feedback.showConfirmation('Signed in. Sync is on.');
  }

  if (signIn.accountSwitch) {
    return (
      <AccountSwitchStep
        accountSwitch={signIn.accountSwitch}
        onSignedIn={finishSignIn}
      />
    );
  }
  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeEmail={() => setIsCodeSent(false)}
      onSignedIn={finishSignIn}
    />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  );
});
