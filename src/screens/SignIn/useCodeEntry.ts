import { useState } from 'react';
import { CODE_LENGTH, RESEND_DELAY_MS } from '../../domain/account/signInForms';
import { getUserMessage } from '../../domain/errors';
import { useAppStores } from '../../hooks/useAppStores';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import { SignInError } from '../../stores/sync/SignInError';

type RequestKind = 'verify' | 'resend';

interface CodeErrors {
  /** What is wrong with the code. */
  fieldError?: string;
  /** A failure that says nothing about the code, such as being offline. */
  requestError?: string;
}

interface CodeEntry extends CodeErrors {
  code: string;
  activeRequest?: RequestKind;
  secondsUntilResend: number;
  /** Submits the code as soon as it is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

/** The state of the code step. Mount it just after a code was sent to `email`. */
export function useCodeEntry(email: string, onSignedIn: () => void): CodeEntry {
  const { feedback, services, signIn } = useAppStores();
  const { clock, haptics } = services;
  const [code, setCode] = useState('');
  const [errors, setErrors] = useState<CodeErrors>({});
  const [activeRequest, setActiveRequest] = useState<RequestKind>();
  const [sentAt, setSentAt] = useState(() => clock.getCurrentTime());
  const secondsUntilResend = useRemainingSeconds(sentAt + RESEND_DELAY_MS);

  function showFailure(error: unknown): void {
    haptics.playFeedback('error');
    const reason = error instanceof SignInError ? error.reason : undefined;
    if (reason === 'wrongCode' || reason === 'expiredCode') {
      setCode('');
      setErrors({ fieldError: getUserMessage(error) });
    } else {
      setErrors({ requestError: getUserMessage(error) });
    }
  }

  function startRequest(kind: RequestKind, request: () => Promise<void>): void {
    if (activeRequest) {
      return;
    }
    setErrors({});
    setActiveRequest(kind);
    request()
      .catch(showFailure)
      .finally(() => setActiveRequest(undefined));
  }

  function verifyCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH) {
      setErrors({ fieldError: 'Enter all six digits from the email.' });
      return;
    }
    startRequest('verify', async () => {
      if ((await signIn.verifyCode(email, enteredCode)) === 'signedIn') {
        onSignedIn();
      }
    });
  }

  function changeCode(newCode: string): void {
    if (newCode === code || activeRequest) {
      return;
    }
    setCode(newCode);
    setErrors({});
    if (newCode.length === CODE_LENGTH) {
      verifyCode(newCode);
    }
  }

  function resendCode(): void {
    startRequest('resend', async () => {
      await signIn.requestCode(email);
      setCode('');
      setSentAt(clock.getCurrentTime());
      feedback.showConfirmation('New code sent');
    });
  }

  return {
    code,
    ...errors,
    activeRequest,
    secondsUntilResend,
    changeCode,
    submitCode: () => verifyCode(code),
    resendCode,
  };
}
