import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MemoryServer } from '../../../dev/fakes/sync/MemoryServer';
import { HOUR_MS } from '../../../src/domain/calendar';
import { runUntilIdle, setOnline } from '../../helpers/actions/accountActions';
import {
  pressButton,
  pressControl,
  submitReading,
} from '../../helpers/actions/userActions';
import { renderProjectDetail } from '../../helpers/renderApp';

function renderOutdoorProject(forecast = {}, fields = {}) {
  const server = new MemoryServer();
  Object.assign(server.forecast, forecast);
  return renderProjectDetail(
    { isOutdoor: true, lat: 51.45, lon: -2.59, ...fields },
    { server },
  );
}

describe('the weather card', () => {
  it('shows a forecast that needs no action', async () => {
    await renderOutdoorProject({ rainNext24hMm: 2 });

    expect(screen.getByText('No weather worries')).toBeOnTheScreen();
    expect(
      screen.getByText('2 mm of rain in the next 24 hours · 9° to 18°'),
    ).toBeOnTheScreen();
  });

  it('shows rain in inches with US units', async () => {
    const { stores } = await renderOutdoorProject({ rainNext24hMm: 25.4 });

    await runUntilIdle(() =>
      stores.preferences.saveSetting('unitSystem', 'us'),
    );

    expect(screen.getByText(/^1 in of rain/)).toBeOnTheScreen();
  });

  it('advises watering as soon as a dry reading is logged', async () => {
    await renderOutdoorProject({ maxTempNext24hC: 33 });

    await submitReading({ moisture: '30' });

    expect(screen.getByText('Water today')).toBeOnTheScreen();
  });

  it('advises insulating a vermi project before a frost', async () => {
    await renderOutdoorProject({ minTempNext24hC: -2 }, { method: 'vermi' });

    expect(screen.getByText('Insulate the bin')).toBeOnTheScreen();
  });

  it('links to the source of the data', async () => {
    await renderOutdoorProject();

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(Linking.openURL).toHaveBeenCalledWith('https://open-meteo.com/');
  });

  it('is absent for an indoor project', async () => {
    await renderOutdoorProject({}, { isOutdoor: false });

    expect(screen.queryByText(/weather/i)).toBeNull();
  });

  it('offers to set coordinates, and then shows advice', async () => {
    await renderOutdoorProject({}, { lat: undefined, lon: undefined });

    await pressButton('Get weather advice');
    await pressButton('Use my location');
    await pressButton('Save');

    expect(await screen.findByText('Cover the pile')).toBeOnTheScreen();
  });

  describe('while offline', () => {
    async function renderAfterOfflineHours(hourCount) {
      const { services } = await renderOutdoorProject();
      await setOnline(services, false);
      await runUntilIdle(() => services.clock.advanceTime(hourCount * HOUR_MS));
      return services;
    }

    it.each([
      [1, 'Forecast from 1 hour ago'],
      [23, 'Forecast from 23 hours ago'],
    ])(
      'shows the advice with its age after %d h',
      async (hourCount, ageText) => {
        await renderAfterOfflineHours(hourCount);

        expect(screen.getByText('Cover the pile')).toBeOnTheScreen();
        expect(screen.getByText(ageText)).toBeOnTheScreen();
      },
    );

    it('is hidden after 24 hours', async () => {
      await renderAfterOfflineHours(24);

      expect(screen.queryByText('Cover the pile')).toBeNull();
    });

    it('hides the age after reconnecting', async () => {
      const services = await renderAfterOfflineHours(5);

      await setOnline(services, true);

      expect(screen.queryByText(/^Forecast from/)).toBeNull();
    });
  });
});
