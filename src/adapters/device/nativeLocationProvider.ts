import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { MINUTE_MS } from '../../domain/calendar';
import type {
  LocationProvider,
  LocationResult,
} from '../../services/LocationProvider';

// On Android, both options are unlimited by default.
const POSITION_OPTIONS = { timeout: 15_000, maximumAge: 10 * MINUTE_MS };

function readPosition(): Promise<LocationResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          lat: coords.latitude,
          lon: coords.longitude,
        }),
      () => resolve({ status: 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const nativeLocationProvider: LocationProvider = {
  async requestLocation() {
    const permission = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
    );
    if (permission === RESULTS.GRANTED) {
      return readPosition();
    }
    return {
      status: permission === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied',
    };
  },
};
