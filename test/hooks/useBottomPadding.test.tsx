import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useBottomPadding } from '../../src/hooks/layout/useBottomPadding';
import { hideKeyboard, showKeyboard } from '../helpers/systemEvents';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const GAP = 8;
const COVERED_HEIGHT = 336;
const REPORTED_HEIGHT = Platform.select({
  ios: COVERED_HEIGHT,
  android: COVERED_HEIGHT - INSETS.bottom,
});

function renderPadding() {
  return renderHook(() => useBottomPadding(GAP), {
    wrapper: (props) => <SafeAreaInsetsContext value={INSETS} {...props} />,
  }).result;
}

afterEach(hideKeyboard);

it('clears the keyboard without adding the safe area twice', async () => {
  const padding = renderPadding();
  await showKeyboard(REPORTED_HEIGHT);

  expect(padding.current).toBe(COVERED_HEIGHT + GAP);
});

it('clears a keyboard that was open before the first render', async () => {
  renderPadding();
  await showKeyboard(REPORTED_HEIGHT);

  expect(renderPadding().current).toBe(COVERED_HEIGHT + GAP);
});

it('returns to the safe area when the keyboard closes', async () => {
  const padding = renderPadding();
  await showKeyboard(REPORTED_HEIGHT);
  await hideKeyboard();

  expect(padding.current).toBe(INSETS.bottom);
});
