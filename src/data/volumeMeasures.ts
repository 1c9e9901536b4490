export const VOLUME_MEASURE_IDS = [
  'bucket',
  'usBucket',
  'wheelbarrow',
  'litre',
  'usGallon',
  'cubicMetre',
  'cubicYard',
] as const;
export type VolumeMeasureId = (typeof VOLUME_MEASURE_IDS)[number];

interface VolumeMeasure {
  label: string;
  symbol: string;
  /** Replaces `symbol` after an amount of exactly 1. */
  singularSymbol?: string;
  volumeL: number;
}

export const VOLUME_MEASURES: Record<VolumeMeasureId, VolumeMeasure> = {
  bucket: {
    label: '10 L buckets',
    symbol: 'buckets',
    singularSymbol: 'bucket',
    volumeL: 10,
  },
  usBucket: {
    label: '5 gal buckets',
    symbol: 'buckets',
    singularSymbol: 'bucket',
    volumeL: 18.92705892,
  },
  wheelbarrow: {
    label: 'Wheelbarrows',
    symbol: 'barrows',
    singularSymbol: 'barrow',
    volumeL: 85,
  },
  litre: { label: 'Litres', symbol: 'L', volumeL: 1 },
  usGallon: { label: 'Gallons', symbol: 'gal', volumeL: 3.785411784 },
  cubicMetre: { label: 'Cubic metres', symbol: 'm³', volumeL: 1000 },
  cubicYard: { label: 'Cubic yards', symbol: 'yd³', volumeL: 764.554857984 },
};
