import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetInfoConnectivity } from '../../../src/adapters/sync/createNetInfoConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

/** Returns what a subscriber receives when netinfo reports `states`. */
function emitStates(...states: object[]) {
  const received: boolean[] = [];
  createNetInfoConnectivity().subscribeToConnectivity((isOnline) =>
    received.push(isOnline),
  );
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach((state) => listener(state as never));
  return received;
}

test('the third-party reachability check is disabled', () => {
  createNetInfoConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'none', isConnected: false }, false],
])('%j is reported as isOnline %s', (state, expected) => {
  expect(emitStates(state)).toEqual([expected]);
});

test('a change of network is reported, but a change of signal strength is not', () => {
  const received = emitStates(
    { type: 'wifi', isConnected: true, details: { strength: 80 } },
    { type: 'wifi', isConnected: true, details: { strength: 20 } },
    { type: 'cellular', isConnected: true },
  );

  expect(received).toEqual([true, true]);
});

test('a return to the foreground refreshes the state', () => {
  createNetInfoConnectivity();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
