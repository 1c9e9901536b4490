/** The preventive step for a value that is about to leave its range. */
export const TREND_TEXT = {
  hotCoolingTrend: {
    icon: 'trending-down',
    title: 'Cooling: turn it soon',
    body: 'At this rate it drops under 55°C within two days. Turn it, and check that it is still damp.',
  },
  hotWarmingTrend: {
    icon: 'trending-up',
    title: 'Heating fast: turn it soon',
    body: 'At this rate it passes 65°C within two days. A turn lets heat out. Add no more greens.',
  },
  tumblerCoolingTrend: {
    icon: 'trending-down',
    title: 'Cooling: keep the heat in',
    body: 'At this rate it drops under 40°C within two days. Spin the drum and park it in the sun.',
  },
  tumblerWarmingTrend: {
    icon: 'trending-up',
    title: 'Heating fast: open the vents',
    body: 'At this rate it passes 60°C within two days. Spin the drum and hold back on greens.',
  },
  coldCoolingTrend: {
    icon: 'trending-down',
    title: 'Close to freezing: cover it',
    body: 'At this rate it freezes within two days. A blanket of leaves or straw keeps it going longer.',
  },
  coldWarmingTrend: {
    icon: 'trending-up',
    title: 'Warming up: add browns',
    body: 'At this rate it passes 40°C within two days. Dry leaves or cardboard calm it down.',
  },
  vermiCoolingTrend: {
    icon: 'trending-down',
    title: 'Cooling: wrap the bin',
    body: 'At this rate it drops under 15°C within two days. Wrap it, or move it somewhere warmer.',
  },
  vermiWarmingTrend: {
    icon: 'trending-up',
    title: 'Warming up: move the bin to shade',
    body: 'At this rate it passes 25°C within two days. Find it a cooler spot and skip the next feed.',
  },
  johnsonSuCoolingTrend: {
    icon: 'trending-down',
    title: 'Cooling: wrap the sides',
    body: 'At this rate it drops under 15°C within two days. Insulate it, and leave the air shafts open.',
  },
  johnsonSuWarmingTrend: {
    icon: 'trending-up',
    title: 'Warming up: check the air shafts',
    body: 'At this rate it passes 35°C within two days. Clear the shafts and shade the sunny side.',
  },
  dryingTrend: {
    icon: 'trending-down',
    title: 'Drying out: water it soon',
    body: 'At this rate it is too dry within two days. A light watering now saves a soaking later.',
    careType: 'watered',
  },
  pileWettingTrend: {
    icon: 'trending-up',
    title: 'Getting wetter: add browns',
    body: 'At this rate it is too wet within two days. Add dry leaves or cardboard, and keep the rain off.',
  },
  vermiWettingTrend: {
    icon: 'trending-up',
    title: 'Getting wetter: add dry bedding',
    body: 'At this rate it is too wet within two days. Lay in shredded paper and hold back watery food.',
  },
  restingWettingTrend: {
    icon: 'trending-up',
    title: 'Getting wetter: hold the water',
    body: 'At this rate it is too wet within two days. Skip the next watering and keep the rain off.',
  },
} as const;
