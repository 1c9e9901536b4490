/** The cause of a symptom in `title`, and its remedy in `body`. */
export const DIAGNOSIS_TEXT = {
  pileRottenWet: {
    icon: 'scent',
    title: 'Rotten smell: too wet',
    body: 'Water has pushed the air out. Turn it, add dry leaves or torn cardboard, and keep the rain off.',
  },
  pileRottenCompacted: {
    icon: 'scent',
    title: 'Rotten smell: packed too tight',
    body: 'Air can’t reach the middle. Turn it, and work in something coarse such as twigs or straw.',
  },
  pileAmmonia: {
    icon: 'weather-windy',
    title: 'Ammonia smell: too many greens',
    body: 'Spare nitrogen is escaping as gas. Mix in straw, paper or dry leaves until the smell fades.',
  },
  pileFlies: {
    icon: 'bee',
    title: 'Flies: food is uncovered',
    body: 'Cover fresh scraps with a layer of browns each time, and keep out meat and dairy.',
  },
  antsFood: {
    icon: 'bug-outline',
    title: 'Ants: drawn by food',
    body: 'Cover any scraps that show, and check the edges for dry patches.',
  },
  antsDry: {
    icon: 'bug-outline',
    title: 'Ants: too dry',
    body: 'Ants nest where it is dry. Water it until it is evenly damp, and they move out.',
  },
  pileAnimals: {
    icon: 'rodent',
    title: 'Animals: they can smell food',
    body: 'Keep out meat, dairy and cooked food. Bury scraps deep, and close gaps with a lid or wire mesh.',
  },
  pileClumpsMatted: {
    icon: 'chart-bubble',
    title: 'Clumps: grass or leaves have matted',
    body: 'Pull them apart and mix in wood chips or twigs. Next time, shred leaves and add grass thinly.',
  },
  pileClumpsWet: {
    icon: 'chart-bubble',
    title: 'Clumps: too wet',
    body: 'Soggy material sticks together. Pull the clumps apart and mix in dry leaves or torn cardboard.',
  },
  pileLiquid: {
    icon: 'waves',
    title: 'Standing liquid: too wet',
    body: 'Clear a way for it to drain, mix in dry browns and keep the rain off.',
  },
  pileStalledSmall: {
    icon: 'sleep',
    title: 'Stalled: too small to hold heat',
    body: 'Build it to about waist height and as wide, and cover it with straw or a tarp.',
  },
  pileStalledDry: {
    icon: 'sleep',
    title: 'Stalled: too dry',
    body: 'Microbes stop without water. Wet it as you turn it, until it feels like a wrung-out sponge.',
  },
  pileStalledWet: {
    icon: 'sleep',
    title: 'Stalled: too wet',
    body: 'Soggy material has no air in it. Turn it and mix in dry, coarse browns.',
  },
  pileStalledLowNitrogen: {
    icon: 'sleep',
    title: 'Stalled: short of greens',
    body: 'If it is damp but cool, mix in grass or manure. If it is already dark, crumbly and earthy, it is ready to cure.',
  },
  pileActiveCore: {
    icon: 'thermometer',
    title: 'Not stalled: it is working inside',
    body: 'While the core is hot it is breaking down, even if the outside looks the same. Give it a few weeks.',
  },
  tumblerStalledSmall: {
    icon: 'sleep',
    title: 'Stalled: too little, or too coarse',
    body: 'A drum works best at least half full, with everything chopped small.',
  },
  tumblerStalledFilling: {
    icon: 'sleep',
    title: 'Stalled: new scraps keep restarting it',
    body: 'It can’t finish while you add to it. Mark it as full, and collect new scraps in a second chamber or bin.',
  },
  coldSlow: {
    icon: 'sleep',
    title: 'Slow is normal',
    body: 'A cold pile takes from several months to over a year, and pauses in winter. Shredding what you add speeds it up.',
  },
  pileWhiteMould: {
    icon: 'mushroom-outline',
    title: 'White mould is a good sign',
    body: 'Those threads are fungi and microbes at work on the tough, woody parts. Leave them be.',
  },
  pileSmoke: {
    icon: 'fire-alert',
    title: 'Smoke: it may be burning inside',
    body: 'Do not open it up, because air feeds the fire. Keep people away and call the fire service. Steam with no burnt smell is normal.',
  },
  vermiRottenOverfed: {
    icon: 'scent',
    title: 'Rotten smell: too much food',
    body: 'Take out what is rotting and stop feeding for a week. Lift the bedding gently to let air in.',
  },
  vermiRottenWet: {
    icon: 'scent',
    title: 'Rotten smell: too wet',
    body: 'Soggy bedding has no air in it. Clear the drain holes, add dry shredded paper and stop feeding for a week.',
  },
  vermiFlies: {
    icon: 'bee',
    title: 'Flies: food is uncovered',
    body: 'Bury scraps under fresh bedding. A dish of vinegar beside the bin traps the flies that are left.',
  },
  vermiWhiteMould: {
    icon: 'mushroom-outline',
    title: 'A little white mould is normal',
    body: 'It softens scraps for the worms. If there is a lot, feed a little less.',
  },
  wormsLeavingWet: {
    icon: 'exit-to-app',
    title: 'Worms leaving: too wet',
    body: 'They are climbing out for air. Clear the drain holes and add dry shredded paper.',
  },
  wormsLeavingDry: {
    icon: 'exit-to-app',
    title: 'Worms leaving: too dry',
    body: 'Mist the bedding until a hard squeeze gives a drop or two.',
  },
  wormsLeavingWarm: {
    icon: 'exit-to-app',
    title: 'Worms leaving: too warm',
    body: 'Move the bin somewhere cool and shady, and stop feeding until they settle.',
  },
  wormsLeavingCool: {
    icon: 'exit-to-app',
    title: 'Worms leaving: too cold',
    body: 'They are looking for warmth. Bring the bin indoors, or wrap it well.',
  },
  wormsDyingAcidic: {
    icon: 'sine-wave',
    title: 'Worms dying: the bedding is too acidic',
    body: 'Take out any citrus, and add fresh bedding with crushed eggshell. Never use slaked lime.',
  },
  wormsDyingWarm: {
    icon: 'sine-wave',
    title: 'Worms dying: too hot',
    body: 'Worms die above 30°C. Move the bin into shade or indoors now, and stop feeding.',
  },
  wormsDyingCool: {
    icon: 'sine-wave',
    title: 'Worms dying: too cold',
    body: 'Worms die if the bedding freezes. Bring the bin indoors, or wrap it well.',
  },
  wormsDyingDry: {
    icon: 'sine-wave',
    title: 'Worms dying: too dry',
    body: 'Worms breathe through wet skin. Mist the bedding now, until a hard squeeze gives a drop or two.',
  },
  wormsDyingWet: {
    icon: 'sine-wave',
    title: 'Worms dying: too wet',
    body: 'Soggy bedding has no air in it. Clear the drain holes, pour off any liquid and add dry shredded paper.',
  },
  vermiLiquid: {
    icon: 'waves',
    title: 'Standing liquid: it can’t drain',
    body: 'Clear the holes, pour off the liquid and add dry bedding. Hold back watery food.',
  },
  bokashiRotten: {
    icon: 'scent',
    title: 'Rotten smell: the ferment has failed',
    body: 'Air got in, or there was too little bran. Bury it away from crops, wash the bucket and start again.',
  },
  bokashiDarkMould: {
    icon: 'mushroom',
    title: 'Dark mould: air got in',
    body: 'If it is only a spot, lift it out, add bran and seal the lid. If there is a lot, bury it all away from crops and start again.',
  },
  bokashiLiquid: {
    icon: 'waves',
    title: 'Standing liquid: too wet',
    body: 'Drain it every other day, and add bran or torn paper to soak up the rest.',
  },
  bokashiFlies: {
    icon: 'bee',
    title: 'Flies: the lid isn’t sealing',
    body: 'Wipe the rim, press the scraps down, add bran and shut the lid tightly.',
  },
  bokashiPickledSmell: {
    icon: 'weather-windy',
    title: 'A pickled smell is a good sign',
    body: 'That is the acid which preserves the scraps. The ferment is working.',
  },
  bokashiWhiteMould: {
    icon: 'mushroom-outline',
    title: 'White mould is a good sign',
    body: 'It shows that the ferment is working. Shut the lid and carry on.',
  },
  bokashiUnchanged: {
    icon: 'sleep',
    title: 'Scraps that look the same are normal',
    body: 'Bokashi pickles food, so it keeps its shape. It breaks down later, in the soil. Under 16°C, allow it longer.',
  },
  soilRotten: {
    icon: 'scent',
    title: 'Rotten smell: it has spoiled',
    body: 'Cover it with more soil, well away from crops. Plant nothing there until it smells of earth.',
  },
  soilDarkMould: {
    icon: 'mushroom',
    title: 'Dark mould: it has spoiled',
    body: 'Keep it buried, well away from crops. Plant nothing there until the mould has gone and it smells of earth.',
  },
  soilAnimals: {
    icon: 'rodent',
    title: 'Animals: it is buried too shallow',
    body: 'Cover it with another hand’s depth of soil, and lay a board or wire mesh on top.',
  },
  soilSourSmell: {
    icon: 'weather-windy',
    title: 'A sour smell is normal at first',
    body: 'It fades in two to four weeks. Keep roots away until it has gone.',
  },
  soilSlow: {
    icon: 'sleep',
    title: 'It can take a month',
    body: 'Scraps break down more slowly in cold or dry soil. Keep it damp and look again in a week.',
  },
  johnsonSuRottenBlocked: {
    icon: 'scent',
    title: 'Rotten smell: air isn’t getting through',
    body: 'Take out any pipes that are still in, and clear the air shafts and the gap under the base.',
  },
  johnsonSuRottenWet: {
    icon: 'scent',
    title: 'Rotten smell: too wet',
    body: 'Skip watering for a few days, keep the rain off and clear the air shafts.',
  },
  johnsonSuSlow: {
    icon: 'sleep',
    title: 'Slow is normal',
    body: 'It takes a year to become smooth and clay-like. Leave it undisturbed, so that the fungi stay whole.',
  },
  restingLiquid: {
    icon: 'waves',
    title: 'Standing liquid: it can’t drain',
    body: 'Hold the water, keep the rain off and clear a way for the liquid to run from the base.',
  },
  curingRottenWet: {
    icon: 'scent',
    title: 'Rotten smell: too wet',
    body: 'Shelter it from rain under something that breathes, and poke air holes with a stake.',
  },
  curingRottenAirless: {
    icon: 'scent',
    title: 'Rotten smell: short of air',
    body: 'Take off any airtight cover and poke air holes with a stake. Keep it away from plants until it smells of earth.',
  },
  curingAmmonia: {
    icon: 'weather-windy',
    title: 'Ammonia smell: not finished yet',
    body: 'It is still breaking down. Add nothing, give it more time and keep it away from plants.',
  },
  curingSlow: {
    icon: 'sleep',
    title: 'Quiet is normal',
    body: 'Curing compost barely changes to the eye. It is ready when it is cool, dark and crumbly.',
  },
} as const;

export type DiagnosisId = keyof typeof DIAGNOSIS_TEXT;
