import { randomLcg } from 'd3-random';

const WIDTH = 1200;
const HEIGHT = 900;
const PARTICLE_COUNT = 5000;
const SCRAP_COLORS = [
  '#7D9F5D',
  '#5E834B',
  '#C9A66B',
  '#B98B4E',
  '#D8C08A',
  '#B5622B',
];
const HUMUS_COLORS = ['#2C2016', '#3B2A1C', '#4A3523', '#5A402A', '#6B4D31'];

/** Draws a close-up of compost. `maturity` is from 0 (scraps) to 1 (humus). */
export function drawCompostPhoto(maturity: number): OffscreenCanvas {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  const getRandom = randomLcg(maturity);
  context.fillStyle = '#1E160F';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let index = 0; index < PARTICLE_COUNT; index += 1) {
    const isScrap = getRandom() < 0.4 * (1 - maturity) ** 2 + 0.004;
    const colors = isScrap ? SCRAP_COLORS : HUMUS_COLORS;
    const maxLength = isScrap ? 90 - 70 * maturity : 16;
    context.fillStyle = colors[index % colors.length] ?? '';
    context.beginPath();
    context.ellipse(
      getRandom() * WIDTH,
      getRandom() * HEIGHT,
      6 + getRandom() * maxLength,
      3 + getRandom() ** 2 * 16,
      getRandom() * Math.PI,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
  return canvas;
}
