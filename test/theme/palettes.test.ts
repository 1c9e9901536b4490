import {
  bannerPalette,
  darkPalette,
  lightPalette,
  STATUS_COLORS,
} from '../../src/theme/palettes';
import { METHODS } from '../../src/types/compost';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = [
  'bodyText',
  'mutedText',
  'primaryAction',
  'statusOk',
  'statusAttention',
  'statusProblem',
  'moistureSeries',
  ...METHODS,
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastPairs(pairs: string[][]) {
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => getLuminance(color) + 0.05);
    return (
      Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST_RATIO
    );
  });
}

function pairTextColors(palette, backgrounds: string[]) {
  return TEXT_TOKENS.flatMap((token) =>
    backgrounds.map((background) => [palette[token], background]),
  );
}

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette', (_name, palette) => {
  it('has sufficient contrast for all text on neutral backgrounds', () => {
    const backgrounds = [
      ...palette.screenGradient,
      palette.cardSurface,
      palette.mutedSurface,
    ];
    expect(listLowContrastPairs(pairTextColors(palette, backgrounds))).toEqual(
      [],
    );
  });

  it('has sufficient contrast for all text on the banner', () => {
    expect(
      listLowContrastPairs(
        pairTextColors(bannerPalette, palette.bannerGradient),
      ),
    ).toEqual([]);
  });

  it('has sufficient contrast on tinted and filled controls', () => {
    const tokenPairs = [
      ...Object.values(STATUS_COLORS).map(({ text, surface }) => [
        text,
        surface,
      ]),
      ['onPrimaryAction', 'primaryAction'],
      ['onPrimaryAction', 'statusProblem'],
      ['cardSurface', 'bodyText'],
      ['moistureSeries', 'moistureSurface'],
      ['mutedText', 'moistureSurface'],
    ];
    expect(
      listLowContrastPairs(
        tokenPairs.map((pair) => pair.map((token) => palette[token])),
      ),
    ).toEqual([]);
  });
});
