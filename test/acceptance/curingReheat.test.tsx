import { screen } from '@testing-library/react-native';
import { submitCuringForm } from '../helpers/actions/harvestActions';
import { advanceDays, submitReading } from '../helpers/actions/userActions';
import { renderProjectDetail } from '../helpers/renderApp';

describe('a curing hot pile that rises from 35 °C to 48 °C', () => {
  beforeEach(async () => {
    const { services } = await renderProjectDetail({ method: 'hot' });
    await submitCuringForm();
    await submitReading({ temperature: '35' });
    await advanceDays(services, 1);
    await submitReading({ temperature: '48' });
  });

  it('shows a reheat alert', () => {
    expect(screen.getByText(/^Reheat alert/)).toBeOnTheScreen();
  });

  it('shows no turn action', () => {
    expect(screen.queryByRole('button', { name: /turn/i })).toBeNull();
  });
});
