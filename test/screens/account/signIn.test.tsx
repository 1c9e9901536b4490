import { screen } from '@testing-library/react-native';
import { createServerError } from '../../../dev/fakes/sync/serverErrors';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/calendar';
import {
  completeSignIn,
  openSignIn,
  runUntilIdle,
  setOnline,
  submitCode,
  submitEmail,
} from '../../helpers/actions/accountActions';
import { pressButton } from '../../helpers/actions/userActions';
import { renderApp } from '../../helpers/renderApp';
import { EMAIL } from '../../helpers/syncDevices';

let stores;
let services;

beforeEach(async () => {
  ({ stores, services } = await renderApp());
  await openSignIn();
});

it('returns to Settings with sync on', async () => {
  await completeSignIn(services);

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

describe('the email step', () => {
  it('refuses a malformed address without a request', async () => {
    await submitEmail('grower@example');

    expect(screen.getByText(/^Enter an address like/)).toBeOnTheScreen();
    expect(services.api.countRequests('requestCode')).toBe(0);
  });

  it('keeps the address when offline', async () => {
    await setOnline(services, false);

    await submitEmail();

    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it('states how long a rate limit lasts', async () => {
    services.api.errors.requestCode = createServerError(
      'rateLimited',
      42 * MINUTE_MS,
    );

    await submitEmail();

    expect(screen.getByText(/Try again in 42 minutes/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  const getMailedCode = () => services.server.getLatestCode(EMAIL);
  const getCodeField = () => screen.getByLabelText('Six-digit code');
  const advanceSeconds = (secondCount) =>
    runUntilIdle(() => services.clock.advanceTime(secondCount * 1000));

  beforeEach(() => submitEmail());

  it('asks the system to autofill the code', () => {
    expect(getCodeField().props.autoComplete).toBe('one-time-code');
  });

  it('finds the code in pasted text', async () => {
    await submitCode(`Your Tilth code is ${getMailedCode()}.`);

    expect(stores.session.status).toBe('signedIn');
  });

  it('refuses an incomplete code without using an attempt', async () => {
    await submitCode('123');
    await pressButton('Sign in');

    expect(screen.getByText(/^Enter all six digits/)).toBeOnTheScreen();
    expect(services.api.countRequests('verifyCode')).toBe(0);
  });

  it.each([
    ['wrongCode', /isn’t right/],
    ['expiredCode', /no longer works/],
  ])('explains %s and empties the field', async (errorCode, message) => {
    services.api.errors.verifyCode = createServerError(errorCode);

    await submitCode('123456');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getCodeField()).toHaveDisplayValue('');
  });

  it('states how long a rate limit lasts', async () => {
    services.api.errors.verifyCode = createServerError(
      'rateLimited',
      5 * HOUR_MS,
    );

    await submitCode('123456');

    expect(screen.getByText(/Try again in 5 hours/)).toBeOnTheScreen();
  });

  it('can submit the same code again after being offline', async () => {
    await setOnline(services, false);
    await submitCode(getMailedCode());
    expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen();

    await setOnline(services, true);
    await pressButton('Sign in');

    expect(stores.session.status).toBe('signedIn');
  });

  it('counts down before it offers a new code', async () => {
    await advanceSeconds(12);

    expect(screen.getByText('Send again in 18 s')).toBeOnTheScreen();
    expect(screen.queryByText('Send a new code')).toBeNull();
  });

  it('requests a new code after the countdown', async () => {
    await advanceSeconds(30);
    await pressButton('Send a new code');

    expect(services.api.countRequests('requestCode')).toBe(2);
  });

  it('restarts the countdown for a new code', async () => {
    await advanceSeconds(30);
    await pressButton('Send a new code');

    expect(screen.getByText('Send again in 30 s')).toBeOnTheScreen();
  });

  it('returns to the address to correct it', async () => {
    await pressButton('Change address');

    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });
});
