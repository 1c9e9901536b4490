import type { CareType } from '../types/care';
import type { IconName } from '../types/icon';
import { DIAGNOSIS_TEXT } from './care/diagnosisText';
import { TREND_TEXT } from './care/trendText';

export type GuidanceAction = 'changePhase' | 'harvest';

export interface GuidanceText {
  icon: IconName;
  title: string;
  /** Temperatures are written in °C and converted by `localizeTemperatures`. */
  body: string;
  action?: GuidanceAction;
  /** The care event that carries out the advice. */
  careType?: CareType;
}

/** The short form of `fireRisk`, shown while a reading is logged. */
export const FIRE_RISK_WARNING = 'Fire risk: don’t turn';

export const GUIDANCE_TEXT = {
  ...DIAGNOSIS_TEXT,
  ...TREND_TEXT,

  fireRisk: {
    icon: 'fire-alert',
    title: 'Fire risk: cool it now',
    body: 'Part of it has reached 80°C. Soak it slowly with a hose and clear away anything that can burn. If you see or smell smoke, do not open it up: call the fire service.',
  },
  noRecentReading: {
    icon: 'clock-alert-outline',
    title: 'A reading is overdue',
    body: 'A quick look is enough. Log what you find to keep the advice current.',
  },
  moistureOutdated: {
    icon: 'water-check-outline',
    title: 'Was too dry: test it again',
    body: 'You have watered it since that reading. Once the water has soaked in, log a squeeze test before you add more.',
  },

  hotStart: {
    icon: 'thermometer',
    title: 'Take a first reading',
    body: 'Push the probe into the core. A well-built pile reaches 55°C within a week.',
  },
  hotOnTrack: {
    icon: 'check-circle-outline',
    title: 'On track',
    body: 'Keep it at 55–65°C and as damp as a wrung-out sponge. At each turn, move the outside to the middle.',
  },
  hotHeatingUp: {
    icon: 'thermometer-chevron-up',
    title: 'Below thermophilic range: give it time to heat up',
    body: 'A new pile can take up to a week to reach 55°C. Keep it damp and covered.',
  },
  hotTooCool: {
    icon: 'thermometer-low',
    title: 'Below thermophilic range: turn and add greens',
    body: 'Mix in grass clippings or manure as you turn. If only the centre is warm, build the pile up to waist height.',
  },
  hotCooledUnturned: {
    icon: 'thermometer-low',
    title: 'Below thermophilic range: turn it to see if it reheats',
    body: 'It may be nearly done. Hold off on greens, because they would restart the batch.',
  },
  hotAwaitingReheat: {
    icon: 'timer-sand',
    title: 'Below thermophilic range: wait to see if it reheats',
    body: 'Take a reading two days after the turn. If it is still cool then, it is ready to cure.',
  },
  hotReadyToCure: {
    icon: 'timer-sand',
    title: 'Below thermophilic range: ready to cure',
    body: 'It stayed cool after its last turn, so the hot stage is over. Let it rest and mature.',
    action: 'changePhase',
  },
  hotTooWarm: {
    icon: 'thermometer-high',
    title: 'Above range: turn to release heat',
    body: 'Turn the pile and wet any dry pockets to bring it back under 65°C.',
  },
  hotOverheated: {
    icon: 'thermometer-alert',
    title: 'Overheating: the microbes are dying',
    body: 'Above 70°C the pile stalls and loses nitrogen. Spread it lower, water it and add no more greens.',
  },
  pileTooDry: {
    icon: 'watering-can-outline',
    title: 'Too dry: add water',
    body: 'Water it layer by layer until a handful feels like a wrung-out sponge.',
    careType: 'watered',
  },
  pileTooWet: {
    icon: 'water-alert-outline',
    title: 'Too wet: add browns',
    body: 'Mix in dry leaves, straw or torn cardboard, and keep the rain off.',
  },

  tumblerOnTrack: {
    icon: 'check-circle-outline',
    title: 'Keep it rolling',
    body: 'Give the drum a few full spins each time, and keep it as damp as a wrung-out sponge.',
  },
  tumblerFilling: {
    icon: 'basket-fill',
    title: 'Add browns with every load',
    body: 'Stop adding when the drum is three-quarters full. The count to the finish starts then.',
  },
  tumblerTooCool: {
    icon: 'thermometer-low',
    title: 'Below range: add greens and spin',
    body: 'A drum needs to be at least half full to hold heat. Add chopped scraps or grass, and park it in the sun.',
  },
  tumblerCooledUnturned: {
    icon: 'thermometer-low',
    title: 'Below range: spin it to see if it reheats',
    body: 'It may be nearly done. Add no scraps, because they would restart the batch.',
  },
  tumblerAwaitingReheat: {
    icon: 'timer-sand',
    title: 'Below range: wait to see if it reheats',
    body: 'Take a reading two days after the spin. If it is still cool then, it is ready to cure.',
  },
  tumblerReadyToCure: {
    icon: 'timer-sand',
    title: 'Below range: ready to cure',
    body: 'It stayed cool after a spin, so the hot stage is over. Let it rest and mature.',
    action: 'changePhase',
  },
  tumblerTooWarm: {
    icon: 'thermometer-high',
    title: 'Above range: spin and vent',
    body: 'Spin the drum, open its vents and add browns to bring it under 60°C.',
  },

  coldOnTrack: {
    icon: 'check-circle-outline',
    title: 'Let time do the work',
    body: 'Little change from week to week is normal. Keep out weed seeds and diseased plants, as there is no heat to kill them.',
  },
  coldFrozen: {
    icon: 'snowflake',
    title: 'Below range: frozen for now',
    body: 'No harm is done. The pile starts again when it thaws, and a blanket of leaves or straw brings that sooner.',
  },
  coldTooWarm: {
    icon: 'thermometer-high',
    title: 'Above range: it is heating up',
    body: 'A big load of greens does this. Add browns to calm it, or change the method to Hot and finish sooner.',
  },

  vermiOnTrack: {
    icon: 'check-circle-outline',
    title: 'Feed little and often',
    body: 'Bury scraps under the bedding, and wait until most of the last meal is gone before the next.',
  },
  vermiTooCool: {
    icon: 'snowflake',
    title: 'Below range: warm the bin',
    body: 'Worms slow down under 15°C and die if they freeze. Move the bin indoors or wrap it, and feed less.',
  },
  vermiTooWarm: {
    icon: 'thermometer-high',
    title: 'A little warm: feed less',
    body: 'Rotting food makes heat. Skip a feed, lift the lid for air and keep the bin out of the sun.',
  },
  vermiOverheated: {
    icon: 'thermometer-alert',
    title: 'Urgent: cool or shade the bin',
    body: 'Worms start to die above 30°C. Move the bin somewhere cool, stop feeding and lay a frozen bottle on the bedding.',
  },
  vermiTooDry: {
    icon: 'watering-can-outline',
    title: 'Too dry: mist the bedding',
    body: 'Worms breathe through wet skin. Mist until a hard squeeze gives a drop or two, and no more.',
    careType: 'watered',
  },
  vermiTooWet: {
    icon: 'water-alert-outline',
    title: 'Too wet: add dry bedding',
    body: 'Clear the drain holes, lay in shredded paper or cardboard, and hold back watery food.',
  },
  vermiWetEnough: {
    icon: 'water-check-outline',
    title: 'Just right: go no wetter',
    body: 'A drop or two is what worms like. If water runs out or pools at the bottom, add dry bedding.',
  },

  johnsonSuStart: {
    icon: 'pipe',
    title: 'Pull the pipes after a day or two',
    body: 'By then the fill holds its shape, and the open shafts carry air to the core.',
  },
  johnsonSuOnTrack: {
    icon: 'check-circle-outline',
    title: 'Water lightly and leave it be',
    body: 'Sprinkle for a minute or two every day or so. The fungi need a full year undisturbed.',
  },
  johnsonSuEarlyHeat: {
    icon: 'thermometer-high',
    title: 'Early heat is expected',
    body: 'A new bioreactor runs hot for a week or two. Wait until it falls to about 27°C before adding worms.',
  },
  johnsonSuTooWarm: {
    icon: 'thermometer-high',
    title: 'Above range: shade and water it',
    body: 'Check that the air shafts are clear, shade the sunny side and keep up the daily sprinkle.',
  },
  johnsonSuTooCool: {
    icon: 'snowflake',
    title: 'Below range: insulate it',
    body: 'Stack straw bales or wrap the sides so that it cannot freeze. Leave the air shafts open.',
  },
  johnsonSuTooDry: {
    icon: 'watering-can-outline',
    title: 'Too dry: water it daily',
    body: 'Sprinkle the top for a minute or two each day. Once it dries out, it is hard to wet again.',
    careType: 'watered',
  },
  johnsonSuTooWet: {
    icon: 'water-alert-outline',
    title: 'Too wet: water less',
    body: 'Skip watering for a few days, and clear the air shafts and the base so that it drains.',
  },

  bokashiFilling: {
    icon: 'basket-fill',
    title: 'Add bran with every layer',
    body: 'Press the scraps down and shut the lid each time. The ferment count starts when the bucket is full.',
  },
  bokashiDrainDue: {
    icon: 'water-outline',
    title: 'Drain the liquid',
    body: 'Open the tap every two days. Keep the lid shut.',
    careType: 'drained',
  },
  bokashiNoRecentReading: {
    icon: 'clock-alert-outline',
    title: 'The bucket is due a check',
    body: 'There is no need to open it. See that the lid is tight, and log it when you drain the liquid.',
  },
  bokashiFermenting: {
    icon: 'pail-outline',
    title: 'Keep the lid shut',
    body: 'Air spoils the ferment. White mould and a pickled smell are good signs.',
  },
  bokashiFermented: {
    icon: 'shovel',
    title: 'Fermented: time for the soil',
    body: 'Dig it into a bed or a tub of soil, a spade deep, where it finishes breaking down.',
    action: 'changePhase',
  },
  soilIntegrating: {
    icon: 'sprout-outline',
    title: 'Keep roots away for now',
    body: 'Fresh bokashi is acidic. Keep it under a hand’s depth of damp soil, and wait before you plant there.',
  },
  soilIntegrated: {
    icon: 'basket-outline',
    title: 'Ready when the sour smell has gone',
    body: 'Dig in and check. If it smells of earth and the scraps have mostly vanished, it is safe for roots.',
    action: 'harvest',
  },

  curingResting: {
    icon: 'timer-sand',
    title: 'Let it rest',
    body: 'Keep it covered and just damp, at 35–50% moisture, while it matures.',
  },
  curingComplete: {
    icon: 'basket-outline',
    title: 'Curing time is up',
    body: 'If it is cool, dark and crumbly and smells of earth, it is ready to use.',
    action: 'harvest',
  },
  curingStillHot: {
    icon: 'thermometer-alert',
    title: 'Still hot: not ready to use',
    body: 'Above 45°C it is still breaking down. Keep it away from plants and check again in two days.',
  },
  curingReheat: {
    icon: 'thermometer-alert',
    title: 'Reheat alert: it is active again',
    body: 'Something in it is still breaking down. Add nothing, let air reach its sides, and keep it away from plants until it cools.',
  },
  curingTooDry: {
    icon: 'watering-can-outline',
    title: 'Too dry: sprinkle it',
    body: 'Resting compost stops maturing when it dries out. Water the surface lightly and cover it.',
    careType: 'watered',
  },
  curingTooWet: {
    icon: 'water-alert-outline',
    title: 'Too wet: let it air',
    body: 'Shelter it from rain under something that breathes, and make sure that it can drain.',
  },
} satisfies Record<string, GuidanceText>;

export type GuidanceId = keyof typeof GUIDANCE_TEXT;
