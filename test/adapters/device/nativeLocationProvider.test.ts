import Geolocation from 'react-native-geolocation-service';
import { request } from 'react-native-permissions';
import { nativeLocationProvider } from '../../../src/adapters/device/nativeLocationProvider';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

describe('nativeLocationProvider', () => {
  it('returns the coordinates once permission is granted', async () => {
    request.mockResolvedValue('granted');
    Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
      onSuccess({ coords: { latitude: 1.5, longitude: -2.5 } }),
    );
    expect(await nativeLocationProvider.requestLocation()).toEqual({
      status: 'found',
      lat: 1.5,
      lon: -2.5,
    });
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('maps the permission result %s to %s', async (permission, status) => {
    request.mockResolvedValue(permission);
    expect(await nativeLocationProvider.requestLocation()).toEqual({ status });
  });

  it('maps a timeout to unavailable', async () => {
    request.mockResolvedValue('granted');
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 3, message: 'Location request timed out.' }),
    );
    expect(await nativeLocationProvider.requestLocation()).toEqual({
      status: 'unavailable',
    });
  });
});
