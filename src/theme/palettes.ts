const lightColors = {
  cardSurface: '#FFFCF6',
  mutedSurface: '#F3EADA',
  cardBorder: '#E2D4BC',
  bodyText: '#2B2118',
  mutedText: '#6B5B4A',
  primaryAction: '#A8420C',
  onPrimaryAction: '#FFFFFF',
  statusOk: '#35663F',
  statusOkSurface: '#E0EBD9',
  statusAttention: '#805400',
  statusAttentionSurface: '#FAE9BF',
  statusProblem: '#A8291F',
  statusProblemSurface: '#F9DDD6',
  moistureSeries: '#23667F',
  moistureSurface: '#DBEAEE',
  targetBand: '#E0EBD9',
  backdrop: '#17120E8C',
  shadow: '#4A352314',
  // Each method's name is also its colour token.
  hot: '#A8420C',
  vermi: '#A23E5C',
  bokashi: '#6B4C9A',
  cold: '#35663F',
  tumbler: '#23667F',
  johnsonSu: '#7A5A1E',
};

export type ColorToken = keyof typeof lightColors;

export interface Palette extends Record<ColorToken, string> {
  isDark: boolean;
  screenGradient: [string, string];
  bannerGradient: [string, string];
}

export const lightPalette: Palette = {
  ...lightColors,
  isDark: false,
  screenGradient: ['#F8F0E1', '#EFE2CB'],
  bannerGradient: ['#4A3523', '#2C2016'],
};

export const darkPalette: Palette = {
  cardSurface: '#2E251D',
  mutedSurface: '#3A2F25',
  cardBorder: '#463A2E',
  bodyText: '#F4EBDD',
  mutedText: '#BBAB97',
  primaryAction: '#F59556',
  onPrimaryAction: '#2B1606',
  statusOk: '#9CCB9A',
  statusOkSurface: '#263827',
  statusAttention: '#F0C466',
  statusAttentionSurface: '#42330F',
  statusProblem: '#FF9E90',
  statusProblemSurface: '#4A221D',
  moistureSeries: '#86C5DA',
  moistureSurface: '#1D353E',
  targetBand: '#7FC77F26',
  backdrop: '#000000A6',
  shadow: '#00000033',
  hot: '#F59556',
  vermi: '#F09AB3',
  bokashi: '#C3A9EC',
  cold: '#9CCB9A',
  tumbler: '#86C5DA',
  johnsonSu: '#DDBB77',
  isDark: true,
  screenGradient: ['#211A14', '#17120E'],
  bannerGradient: ['#55402B', '#35271A'],
};

/** For content on the banner gradient, which is dark in both appearances. */
export const bannerPalette: Palette = {
  ...darkPalette,
  bodyText: '#FBF3E4',
  mutedText: '#D5C3AA',
  primaryAction: '#F9A56C',
  hot: '#F9A56C',
  cardSurface: '#35271A',
  mutedSurface: '#5A4938',
  cardBorder: '#665441',
};

export const STATUS_COLORS = {
  ok: { text: 'statusOk', surface: 'statusOkSurface' },
  attention: { text: 'statusAttention', surface: 'statusAttentionSurface' },
  problem: { text: 'statusProblem', surface: 'statusProblemSurface' },
} as const;

export const illustrationColors = {
  halo: '#F595562E',
  topsoil: '#B98B4E',
  freshGreens: '#7D9F5D',
  browns: '#8A6238',
  greens: '#5E834B',
  humus: '#5A402A',
  sprout: '#4C804E',
  steam: '#C9A66B',
  crumb: '#FBF3E466',
};
