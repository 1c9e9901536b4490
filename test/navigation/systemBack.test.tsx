import { fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../helpers/actions/userActions';
import { renderApp, renderProjectDetail } from '../helpers/renderApp';
import { pressHardwareBack } from '../helpers/systemEvents';

async function renderEditedForm() {
  await renderApp();
  await pressButton('New batch');
  await fillField('Name', 'South bay');
}

if (Platform.OS === 'android') {
  describe('the back button', () => {
    it('returns from another tab to the project list', async () => {
      await renderApp();
      await pressControl('tab', 'Recipes');
      await pressHardwareBack();

      expect(screen.getByRole('tab', { name: 'Batches' })).toBeSelected();
    });

    it('leaves the app from the project list', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await renderApp();
      await pressHardwareBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    it('closes a menu and keeps its screen', async () => {
      await renderProjectDetail();
      await pressButton('More actions');
      await pressHardwareBack();

      expect(screen.getByRole('button', { name: 'Log Reading' })).toBeVisible();
    });

    it('asks before it closes an edited form', async () => {
      await renderEditedForm();
      await pressHardwareBack();

      expect(screen.getByText('Discard your changes?')).toBeVisible();
    });

    it('keeps the input when it cancels that question', async () => {
      await renderEditedForm();
      await pressHardwareBack();
      await pressHardwareBack();

      expect(screen.getByDisplayValue('South bay')).toBeVisible();
    });
  });
} else {
  it('asks before the back swipe closes an edited form', async () => {
    await renderEditedForm();
    const [nativeScreen] = screen.UNSAFE_getAllByProps({
      preventNativeDismiss: true,
    });
    await fireEventAsync(nativeScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
}
