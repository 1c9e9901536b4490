import { screen } from '@testing-library/react-native';
import { pressButton } from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';

describe('a fresh install', () => {
  it('shows the first-use button', async () => {
    await renderApp();
    expect(
      screen.getByRole('button', { name: 'Start your first batch' }),
    ).toBeOnTheScreen();
  });

  it('opens the project form from that button', async () => {
    await renderApp();
    await pressButton('Start your first batch');
    expect(
      screen.getByRole('heading', { name: 'New batch' }),
    ).toBeOnTheScreen();
  });
});
