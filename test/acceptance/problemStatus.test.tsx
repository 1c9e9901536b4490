import { screen } from '@testing-library/react-native';
import {
  submitProjectForm,
  submitReading,
} from '../helpers/actions/userActions';
import { renderApp } from '../helpers/renderApp';

describe('a hot project at 40 °C and 55 % moisture', () => {
  beforeEach(async () => {
    await renderApp();
    await submitProjectForm({ method: 'Hot' });
    await submitReading({ temperature: '40', moisture: '55' });
  });

  it('has the status Problem', () => {
    expect(screen.getByText('Problem')).toBeOnTheScreen();
  });

  it('shows below-range guidance', () => {
    expect(screen.getByText(/^Below thermophilic range/)).toBeOnTheScreen();
  });
});
