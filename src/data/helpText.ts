import type { Method } from '../types/compost';
import type { IconName } from '../types/icon';

export interface HelpTopic {
  icon: IconName;
  title: string;
  body: string;
}

export const METHOD_INTRODUCTIONS: Record<Method, string> = {
  hot: 'A waist-high pile, built all at once, that gets hot enough to kill weed seeds.',
  vermi: 'Worms in damp bedding eat kitchen scraps a little at a time.',
  bokashi:
    'Scraps, cooked food included, are pickled with bran in an airtight bucket.',
  cold: 'A heap that you add to whenever you like, and leave to rot.',
  tumbler: 'A closed drum that keeps animals out and mixes with a spin.',
  johnsonSu:
    'A tall cage with air shafts, left alone to grow a compost rich in fungi.',
};

export const TECHNIQUE_TOPICS: HelpTopic[] = [
  {
    icon: 'hand-back-right-outline',
    title: 'The squeeze test',
    body: 'Take a handful from inside and squeeze hard. Dry crumbles apart. Damp holds together like a wrung-out sponge. Wet drips. Tilth counts these as 30%, 50% and 70% moisture. Piles like damp; worms like a drop or two.',
  },
  {
    icon: 'thermometer',
    title: 'Taking a temperature',
    body: 'Push the probe into the middle and wait until the number settles. Measure before you turn, because a pile cools for a day afterwards.',
  },
  {
    icon: 'scale-balance',
    title: 'Carbon to nitrogen (C:N)',
    body: 'Microbes need about 30 parts carbon to 1 part nitrogen. Browns, such as leaves and cardboard, bring carbon. Greens, such as scraps and grass, bring nitrogen. Under 20:1 a mix tends to smell, and over 35:1 it is slow to heat.',
  },
  {
    icon: 'alert-outline',
    title: 'What the badges mean',
    body: 'OK means the latest readings are in range. Attention means a little outside it, or a week with nothing logged. Problem means far outside it. A bad sign that you log, such as a rotten smell, raises the badge until you mark it resolved. A hot pile shows Problem while it warms up and when it winds down, so read the advice under the badge.',
  },
];

export const PRIVACY_TOPICS: HelpTopic[] = [
  {
    icon: 'cellphone',
    title: 'Your log lives on this phone',
    body: 'Tilth works without an account. It has no ads, analytics or crash reports. Your phone’s own backup may not include your log, so turn on sync or export it to keep a second copy.',
  },
  {
    icon: 'cloud-sync-outline',
    title: 'If you turn on sync',
    body: 'The sync server stores your batches with their locations, logs, photos, recipes and settings, only to copy them to your other phones. Nothing is shared or public. It is encrypted on the way there, but whoever runs the server could read it. Your email address is used to send your code, and is kept only in a scrambled form.',
  },
  {
    icon: 'weather-partly-cloudy',
    title: 'Weather',
    body: 'For an outdoor batch with a location, Tilth asks its server for the forecast. The location is rounded to about 10 km (6 miles) first, and the request is not linked to your account.',
  },
  {
    icon: 'camera-outline',
    title: 'Photos',
    body: 'Tilth keeps its own smaller copy of each photo, with the location removed. It sees only the photos that you choose.',
  },
  {
    icon: 'delete-outline',
    title: 'Taking it back',
    body: 'Export gives you everything in one file. Delete all data erases this phone’s copy and, if you use sync, the server’s.',
  },
];
