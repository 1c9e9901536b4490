import { fireEventAsync, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  selectOption,
} from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';

it('toggles the switch when its label is pressed', async () => {
  const { stores } = await renderApp();
  await pressButton('New batch');
  await fillField('Name', 'Back step');
  await selectOption('Tumbler');

  await fireEventAsync.press(screen.getByText('Still filling'));
  await pressButton('Save');

  expect(stores.projects.assessments[0].project.isFilling).toBe(true);
});
