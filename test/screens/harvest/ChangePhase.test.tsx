import { screen } from '@testing-library/react-native';
import { submitCuringForm } from '../../helpers/actions/harvestActions';
import {
  advanceDays,
  fillField,
  pressButton,
  selectMenuItem,
} from '../../helpers/actions/userActions';
import { renderProjectDetail } from '../../helpers/renderApp';

it('counts down the planned length', async () => {
  await renderProjectDetail();
  await submitCuringForm('21');

  expect(screen.getByText('Ready in 21 days')).toBeOnTheScreen();
});

it('suggests the harvest when the planned length has passed', async () => {
  const { services } = await renderProjectDetail();
  await submitCuringForm('2');
  await advanceDays(services, 2);

  expect(screen.getByText('Curing time is up')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Harvest' })).toHaveLength(1);
});

it.each(['0', '2.5', '731'])('refuses a planned length of %s', async (text) => {
  await renderProjectDetail();
  await submitCuringForm(text);

  expect(
    screen.getByText('Enter a whole number of days from 1 to 730.'),
  ).toBeOnTheScreen();
});

it('returns to the active phase on Undo', async () => {
  await renderProjectDetail();
  await submitCuringForm('21');
  await pressButton('Undo');

  expect(screen.getByText('Turn in 3 days')).toBeOnTheScreen();
});

it('returns to the active phase from the menu', async () => {
  await renderProjectDetail();
  await submitCuringForm();
  await selectMenuItem('Undo move to Curing');
  await pressButton('Undo move');

  expect(screen.getByText('Turn in 3 days')).toBeOnTheScreen();
});

it('changes the planned length later', async () => {
  const { services } = await renderProjectDetail();
  await submitCuringForm('21');
  await advanceDays(services, 5);
  await selectMenuItem('Change planned length');
  await fillField('Planned length', '35');
  await pressButton('Save');

  expect(screen.getByText('Ready in 30 days')).toBeOnTheScreen();
});
