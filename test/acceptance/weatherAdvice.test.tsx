import { screen } from '@testing-library/react-native';
import { FakeConnectivity } from '../../dev/fakes/sync/FakeConnectivity';
import { MemoryServer } from '../../dev/fakes/sync/MemoryServer';
import { renderProjectDetail } from '../helpers/renderApp';

function renderOutdoorProject({ isOnline }) {
  const server = new MemoryServer();
  server.forecast.rainNext24hMm = 15;
  return renderProjectDetail(
    { isOutdoor: true, lat: 51.45, lon: -2.59 },
    { server, connectivity: new FakeConnectivity(isOnline) },
  );
}

describe('an outdoor pile with a forecast of 15 mm of rain', () => {
  it('shows "Cover the pile"', async () => {
    await renderOutdoorProject({ isOnline: true });

    expect(screen.getByText('Cover the pile')).toBeOnTheScreen();
  });

  it('hides the weather card when offline with no cache', async () => {
    await renderOutdoorProject({ isOnline: false });

    expect(screen.queryByText(/Cover the pile|weather/i)).toBeNull();
  });
});
