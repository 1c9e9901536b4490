import { act, screen } from '@testing-library/react-native';
import {
  fillHarvestForm,
  submitCuringForm,
} from '../helpers/actions/harvestActions';
import {
  advanceDays,
  pressButton,
  submitReading,
} from '../helpers/actions/userActions';
import { renderProjectDetail } from '../helpers/renderApp';

describe('a 20 kg harvest of a curing project', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderProjectDetail());
    await advanceDays(services, 3);
    await submitReading({ temperature: '64' });
    await pressButton('Log Turn');
    await advanceDays(services, 30);
    await submitCuringForm();
    await advanceDays(services, 21);
    await fillHarvestForm('20');
    await pressButton('Finish batch');
  });

  it('shows a celebration', () => {
    expect(screen.getByText('You made compost!')).toBeOnTheScreen();
  });

  it('then opens a Run Summary with the yield, turns, days and curve', async () => {
    await act(async () => services.clock.advanceTime(4000));

    expect(screen.getByLabelText('Yield: 20 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Turn: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Days: 54')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Temperature chart.*highest 64°C on day 3/),
    ).toBeOnTheScreen();
  });

  it('shares the Run Summary as an image', async () => {
    await pressButton('See Run Summary');
    await pressButton('Share as image');

    expect(services.sharer.sharedFiles).toMatchObject([
      { name: 'tilth-north-bay.png', mimeType: 'image/png' },
    ]);
  });
});
