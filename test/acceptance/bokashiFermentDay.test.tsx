import { screen } from '@testing-library/react-native';
import {
  advanceDays,
  pressButton,
  submitProjectForm,
} from '../helpers/actions/userActions';
import { getDateDaysAgo } from '../helpers/openStores';
import { renderApp } from '../helpers/renderApp';

describe('a bokashi project started 5 days ago', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderApp());
    await submitProjectForm({
      method: 'Bokashi',
      startedAt: getDateDaysAgo(5),
    });
  });

  it('is on ferment day 6 of 14', () => {
    expect(screen.getByText('Ferment day 6 of 14')).toBeOnTheScreen();
  });

  it('suggests Soil Integration after 14 days', async () => {
    await advanceDays(services, 9);

    expect(screen.getByText('Fermented: time for the soil')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Move to Soil Integration' }),
    ).toBeOnTheScreen();
  });

  it('does not offer curing', () => {
    expect(screen.queryByText('Move to Curing')).toBeNull();
  });

  it('asks for confirmation before ending the ferment early', async () => {
    await pressButton('Move to Soil Integration');

    expect(screen.getByText(/^The ferment has 9 days to go/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Move it anyway' }),
    ).toBeOnTheScreen();
  });

  it('counts down 14 days in the soil', async () => {
    await advanceDays(services, 9);
    await pressButton('Move to Soil Integration');
    await pressButton('Start Soil Integration');

    expect(screen.getByText('Ready in 14 days')).toBeOnTheScreen();
  });
});
