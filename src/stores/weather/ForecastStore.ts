import {
  action,
  compareStructural,
  computed,
  makeObservable,
  observableRef,
  reaction,
  when,
} from 'mobx';
import { z } from 'zod';
import { MINUTE_MS } from '../../domain/calendar';
import type { Project } from '../../domain/project/project';
import {
  findForecastCell,
  type ForecastCell,
  getFreshness,
  type WeatherSnapshot,
  weatherSnapshotSchema,
} from '../../domain/weather/forecast';
import { DeviceValue } from '../../storage/DeviceValue';
import type { Timestamp } from '../../types/compost';
import type { CoreStores } from '../createCoreStores';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

const snapshotsSchema = z.record(z.string(), weatherSnapshotSchema);

/** By `ForecastCell.key`. */
type Snapshots = z.infer<typeof snapshotsSchema>;

type Dependencies = Pick<
  CoreStores,
  'database' | 'projects' | 'services' | 'time'
>;

/**
 * Caches a forecast for each cell that has an outdoor project. It prefetches,
 * because the device may be offline when the project is opened.
 */
export class ForecastStore {
  private snapshots: Snapshots = {};
  private isOnline = false;
  private readonly cache: DeviceValue<Snapshots>;
  private readonly inFlightCellKeys = new Set<string>();
  private readonly retryTimesByCellKey = new Map<string, Timestamp>();

  constructor(private readonly core: Dependencies) {
    const { database } = core;
    this.cache = new DeviceValue(
      database.storage,
      'forecasts',
      snapshotsSchema,
    );
    makeObservable<this, 'snapshots' | 'cellsByKey' | 'setSnapshots'>(this, {
      snapshots: observableRef,
      cellsByKey: computed({ equals: compareStructural }),
      setSnapshots: action,
    });
    when(
      () => database.isOpen,
      () => void this.startRefreshing(),
    );
  }

  /** Returns undefined if there is no forecast from the last 24 hours. */
  findSnapshot(project: Project): WeatherSnapshot | undefined {
    const cell = findForecastCell(project);
    const snapshot = cell && this.snapshots[cell.key];
    return snapshot && getFreshness(snapshot, this.core.time.now) !== 'expired'
      ? snapshot
      : undefined;
  }

  private get cellsByKey(): Map<string, ForecastCell> {
    const cells = this.core.projects.assessments.flatMap(
      ({ project }) => findForecastCell(project) ?? [],
    );
    return new Map(cells.map((cell) => [cell.key, cell]));
  }

  private async startRefreshing(): Promise<void> {
    const { database, services, time } = this.core;
    // A cache that cannot be read is refilled from the server.
    const cached = await this.cache.readValue().catch(() => undefined);
    this.setSnapshots(cached ?? {});

    reaction(
      () => [this.cellsByKey, time.now],
      () => this.refreshDueCells(),
    );
    services.lifecycle.subscribeToForeground(() => this.retryImmediately());
    services.connectivity.subscribeToConnectivity((isOnline) => {
      this.isOnline = isOnline;
      this.retryImmediately();
    });
    database.repository.subscribeToErasure(() => this.saveSnapshots({}));
  }

  private retryImmediately(): void {
    this.retryTimesByCellKey.clear();
    this.refreshDueCells();
  }

  private refreshDueCells(): void {
    for (const cell of this.cellsByKey.values()) {
      if (this.isOnline && this.isRefreshDue(cell)) {
        void this.refreshCell(cell);
      }
    }
  }

  private isRefreshDue({ key }: ForecastCell): boolean {
    const now = this.core.services.clock.getCurrentTime();
    const snapshot = this.snapshots[key];
    const isFresh = snapshot && getFreshness(snapshot, now) === 'fresh';
    const retryAt = this.retryTimesByCellKey.get(key) ?? now;
    return !isFresh && !this.inFlightCellKeys.has(key) && retryAt <= now;
  }

  /** Never rejects: after a failure the cached snapshot stays in use. */
  private async refreshCell({ key, lat, lon }: ForecastCell): Promise<void> {
    const { api, clock } = this.core.services;
    this.inFlightCellKeys.add(key);
    try {
      const forecast = await api.fetchForecast(lat, lon);
      const snapshot = { ...forecast, fetchedAt: clock.getCurrentTime() };
      this.saveSnapshots({ ...this.snapshots, [key]: snapshot });
    } catch {
      this.retryTimesByCellKey.set(
        key,
        clock.getCurrentTime() + RETRY_DELAY_MS,
      );
    } finally {
      this.inFlightCellKeys.delete(key);
    }
  }

  /** Drops unused cells, so a response that follows an erase stores no location. */
  private saveSnapshots(snapshots: Snapshots): void {
    const usedEntries = Object.entries(snapshots).filter(([key]) =>
      this.cellsByKey.has(key),
    );
    this.setSnapshots(Object.fromEntries(usedEntries));
    // A failed write only costs another request after the next launch.
    this.cache.writeValue(this.snapshots).catch(() => undefined);
  }

  private setSnapshots(snapshots: Snapshots): void {
    this.snapshots = snapshots;
  }
}
