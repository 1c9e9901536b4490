import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderApp } from '../helpers/renderApp';
import { pressButton, selectOption } from '../helpers/userActions';

it('toggles the switch when its label is pressed', async () => {
  await renderApp();
  await pressButton('New batch');
  await selectOption('Tumbler');

  await fireEventAsync.press(screen.getByText('Still filling'));

  expect(screen.getByRole('switch', { name: 'Still filling' })).toBeChecked();
});
