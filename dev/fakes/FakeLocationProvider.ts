import type {
  LocationProvider,
  LocationResult,
} from '../../src/services/LocationProvider';

export class FakeLocationProvider implements LocationProvider {
  result: LocationResult = { status: 'found', lat: 51.4545, lon: -2.5879 };

  async requestLocation(): Promise<LocationResult> {
    return this.result;
  }
}
