import type { Method, Phase, SqueezeLevel, Status } from '../types/compost';
import type { IconName } from '../types/icon';

interface MethodLabel {
  name: string;
  tagline: string;
  icon: IconName;
}

export const METHOD_LABELS: Record<Method, MethodLabel> = {
  hot: { name: 'Hot', tagline: 'Fast, turned', icon: 'fire' },
  vermi: { name: 'Worms', tagline: 'Never turned', icon: 'sine-wave' },
  bokashi: { name: 'Bokashi', tagline: 'Sealed bucket', icon: 'pail-outline' },
  cold: { name: 'Cold', tagline: 'Slow and easy', icon: 'leaf' },
  tumbler: { name: 'Tumbler', tagline: 'Spin the drum', icon: 'sync' },
  johnsonSu: {
    name: 'Johnson-Su',
    tagline: 'About a year',
    icon: 'silo-outline',
  },
};

export const PHASE_LABELS: Record<Phase, string> = {
  active: 'Active',
  curing: 'Curing',
  soilIntegration: 'Soil Integration',
  finished: 'Finished',
};

export const STATUS_LABELS: Record<Status, string> = {
  ok: 'OK',
  attention: 'Attention',
  problem: 'Problem',
};

export const STATUS_ICONS: Record<Status, IconName> = {
  ok: 'check',
  attention: 'alert-outline',
  problem: 'alert-octagon-outline',
};

export const SQUEEZE_LABELS: Record<SqueezeLevel, string> = {
  dry: 'Dry',
  damp: 'Damp',
  wet: 'Wet',
};

const PILE_SQUEEZE_DESCRIPTIONS = {
  dry: 'Crumbles',
  damp: 'Like a sponge',
  wet: 'Drips',
};

export const SQUEEZE_DESCRIPTIONS: Record<
  Method,
  Record<SqueezeLevel, string>
> = {
  hot: PILE_SQUEEZE_DESCRIPTIONS,
  cold: PILE_SQUEEZE_DESCRIPTIONS,
  tumbler: PILE_SQUEEZE_DESCRIPTIONS,
  johnsonSu: PILE_SQUEEZE_DESCRIPTIONS,
  vermi: { dry: 'Crumbles', damp: 'No drops', wet: 'A drop or two' },
  bokashi: { dry: 'No liquid', damp: 'Moist', wet: 'Drops on lid' },
};
