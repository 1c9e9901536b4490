import { act } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { type Device, EMAIL, signIn, waitForIdle } from '../syncDevices';
import { fillField, pressButton } from './userActions';

/** Runs `action`, and renders the results of the sync that it starts. */
export function runUntilIdle(action: () => unknown) {
  return act(async () => {
    await action();
    await waitForIdle();
  });
}

/** Signs a rendered app in without the sign-in screen. */
export function startSession(device: Device) {
  return runUntilIdle(() => signIn(device));
}

export function setOnline({ connectivity }: FakeServices, isOnline: boolean) {
  return runUntilIdle(() => connectivity.setOnline(isOnline));
}

/** Starts at the project list. */
export async function openSignIn() {
  await pressButton('Settings');
  await pressButton('Sign in to sync');
}

export async function submitEmail(email = EMAIL) {
  await fillField('Email address', email);
  await pressButton('Email me a code');
}

export function submitCode(code: string) {
  return fillField('Six-digit code', code);
}

/** Starts at the sign-in screen. */
export async function completeSignIn({ server }: FakeServices, email = EMAIL) {
  await submitEmail(email);
  await submitCode(server.getLatestCode(email));
}
