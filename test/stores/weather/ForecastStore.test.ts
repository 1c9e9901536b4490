import { FakeConnectivity } from '../../../dev/fakes/sync/FakeConnectivity';
import { createServerError } from '../../../dev/fakes/sync/serverErrors';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/calendar';
import { insertProject, openStores } from '../../helpers/openStores';
import { waitForIdle } from '../../helpers/syncDevices';

const OUTDOOR_FIELDS = { isOutdoor: true, lat: 51.4712, lon: -2.5879 };

describe('ForecastStore', () => {
  let stores;
  let services;

  async function insertOutdoorProject(fields = {}) {
    const id = await insertProject(stores, { ...OUTDOOR_FIELDS, ...fields });
    await waitForIdle();
    return stores.projects.getProject(id);
  }

  async function advanceTime(durationMs) {
    services.clock.advanceTime(durationMs);
    await waitForIdle();
  }

  const countRequests = () => services.api.countRequests('fetchForecast');
  const getStoredText = () => Array.from(services.storage.values).join();

  beforeEach(async () => {
    ({ stores, services } = await openStores());
  });

  it('sends only rounded coordinates', async () => {
    const fetchForecast = jest.spyOn(services.api, 'fetchForecast');

    await insertOutdoorProject();

    expect(fetchForecast.mock.calls).toEqual([[51.5, -2.6]]);
  });

  it('makes one request for 20 projects in one cell', async () => {
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        insertOutdoorProject({ lat: 51.47 + index / 1000 }),
      ),
    );

    expect(countRequests()).toBe(1);
  });

  it('keeps a separate forecast for each cell', async () => {
    const firstProject = await insertOutdoorProject();
    services.server.forecast = {
      ...services.server.forecast,
      rainNext24hMm: 2,
    };
    const secondProject = await insertOutdoorProject({ lat: 53 });

    expect(stores.forecasts.findSnapshot(firstProject).rainNext24hMm).toBe(15);
    expect(stores.forecasts.findSnapshot(secondProject).rainNext24hMm).toBe(2);
  });

  it('makes no request for an indoor project', async () => {
    await insertOutdoorProject({ isOutdoor: false });

    expect(countRequests()).toBe(0);
  });

  it('uses the cache for 3 hours', async () => {
    await insertOutdoorProject();

    await advanceTime(3 * HOUR_MS - MINUTE_MS);
    services.lifecycle.emitForeground();

    expect(countRequests()).toBe(1);
  });

  it('refreshes after 3 hours', async () => {
    await insertOutdoorProject();

    await advanceTime(3 * HOUR_MS);

    expect(countRequests()).toBe(2);
  });

  it('has the cached forecast after an offline restart', async () => {
    const project = await insertOutdoorProject();

    const restarted = await openStores({
      storage: services.storage,
      connectivity: new FakeConnectivity(false),
    });
    await waitForIdle();

    expect(restarted.stores.forecasts.findSnapshot(project)).toMatchObject(
      services.server.forecast,
    );
  });

  it('keeps a forecast that it cannot store', async () => {
    services.connectivity.setOnline(false);
    const project = await insertOutdoorProject();
    services.storage.remainingWriteCount = 0;

    services.connectivity.setOnline(true);
    await waitForIdle();

    expect(stores.forecasts.findSnapshot(project)).toBeDefined();
  });

  describe('after a failed request', () => {
    let project;

    beforeEach(async () => {
      services.api.errors.fetchForecast = createServerError(
        'forecastUnavailable',
      );
      project = await insertOutdoorProject();
      services.api.errors = {};
    });

    it('does not retry within 5 minutes', async () => {
      await advanceTime(4 * MINUTE_MS);

      expect(countRequests()).toBe(1);
    });

    it.each([
      ['after 5 minutes', () => services.clock.advanceTime(5 * MINUTE_MS)],
      ['on foreground', () => services.lifecycle.emitForeground()],
      ['on reconnection', () => services.connectivity.setOnline(true)],
    ])('retries %s', async (_description, triggerRetry) => {
      triggerRetry();
      await waitForIdle();

      expect(stores.forecasts.findSnapshot(project)).toBeDefined();
    });
  });

  it('stores no coordinates after "Delete all data"', async () => {
    await insertOutdoorProject();
    expect(getStoredText()).toContain('51.5,-2.6');

    await stores.erasure.deleteAllData();
    await waitForIdle();

    expect(getStoredText()).not.toContain('51.5,-2.6');
  });

  it('drops a response that arrives after "Delete all data"', async () => {
    let deliverResponse;
    services.api.beforeResponse = () =>
      new Promise((resolve) => (deliverResponse = resolve));
    await insertOutdoorProject();
    await stores.erasure.deleteAllData();

    deliverResponse();
    await waitForIdle();

    expect(getStoredText()).not.toContain('51.5,-2.6');
  });
});
