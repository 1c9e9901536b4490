import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { FormScrollView } from '../../src/components/layout/FormScrollView';
import { spacingScale } from '../../src/theme/metrics';
import { showKeyboard } from '../helpers/systemEvents';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 50;

/** Returns the scroll view's `scrollTo` mock. */
async function focusInputAt(top: number) {
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.getNativeScrollRef.mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_container, onSuccess) =>
      onSuccess(0, top, 200, INPUT_HEIGHT),
  });
  fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  await showKeyboard(336);
  return scrollView.instance.scrollTo;
}

afterEach(() => jest.clearAllMocks());

it('scrolls to an input that the keyboard covers', async () => {
  expect(await focusInputAt(VIEWPORT_HEIGHT)).toHaveBeenCalledWith({
    y: INPUT_HEIGHT + spacingScale.xl,
  });
});

it('does not scroll for a visible input', async () => {
  expect(await focusInputAt(100)).not.toHaveBeenCalled();
});
