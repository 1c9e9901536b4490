export type LocationResult =
  | { status: 'found'; lat: number; lon: number }
  | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Asks for permission if necessary, then reads one approximate position. */
  requestLocation(): Promise<LocationResult>;
}
