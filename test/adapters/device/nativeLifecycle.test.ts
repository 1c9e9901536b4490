import { Appearance, AppState } from 'react-native';
import { nativeLifecycle } from '../../../src/adapters/device/nativeLifecycle';
import NativeTimeZoneCache from '../../../src/specs/NativeTimeZoneCache';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('../../../src/specs/NativeTimeZoneCache', () => ({
  resetCache: jest.fn(),
}));

describe('subscribeToForeground', () => {
  function listCallsAfterChange(appState) {
    const calls = [];
    NativeTimeZoneCache.resetCache.mockImplementation(() =>
      calls.push('resetCache'),
    );
    nativeLifecycle.subscribeToForeground(() => calls.push('listener'));
    const [, emitChange] = AppState.addEventListener.mock.lastCall;
    emitChange(appState);
    return calls;
  }

  it('resets the time zone cache before it calls the listener', () => {
    expect(listCallsAfterChange('active')).toEqual(['resetCache', 'listener']);
  });

  it('ignores a change to the background', () => {
    expect(listCallsAfterChange('background')).toEqual([]);
  });
});

describe('setAppearance', () => {
  it.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('maps %s to the colour scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    nativeLifecycle.setAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });
});
