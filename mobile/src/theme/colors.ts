/** The same in both themes: the mark, the icon and the splash are drawn with these. */
export const brand = { green: '#23361F', amber: '#E0A458', cream: '#FBF6E4', white: '#FFFFFF' };

export const lightColors = {
  page: brand.cream,
  card: brand.white,
  border: '#E7E1C9',
  controlBorder: '#D8D2B8',
  inputBorder: '#B3B39A',
  muted: '#EFEDDF',
  skeleton: '#E7E1C9',
  backdrop: '#0B100A99',
  shadow: '#1F2A1924',

  deep: brand.green,
  deepMuted: '#364A30',
  onDeep: brand.white,
  onDeepQuiet: '#CBD4BE',

  text: '#1F2A19',
  quiet: '#5F6B54',
  primary: '#4F6633',
  onPrimary: brand.white,
  primaryTint: '#E2E8D2',
  selected: brand.green,
  onSelected: brand.white,
  accentFill: brand.amber,
  onAccent: '#1F2A19',
  accent: '#A85A1C',
  underWay: brand.amber,
  heart: '#B8482A',

  good: '#2C6329',
  goodTint: '#E2EFD9',
  waiting: '#8A4A12',
  waitingTint: '#F9E9CF',
  bad: '#A8271D',
  badTint: '#FBE3DF',
  neutral: '#535E49',
  neutralTint: '#EFEDDF',
};

export type Colors = typeof lightColors;
export type ColorRole = keyof Colors;

/** How something stands. Each has a text colour and a tint to put it on. */
export type Status = 'good' | 'waiting' | 'bad' | 'neutral';

export const darkColors: Colors = {
  page: '#141A12',
  card: '#1F281C',
  border: '#323D2D',
  controlBorder: '#414E3A',
  inputBorder: '#5C6A53',
  muted: '#2C3727',
  skeleton: '#323D2D',
  backdrop: '#000000B3',
  shadow: '#00000066',

  deep: '#1B2618',
  deepMuted: '#2E3D29',
  onDeep: '#F1EEDD',
  onDeepQuiet: '#B4BEA7',

  text: '#F1EEDD',
  quiet: '#A9B39C',
  primary: '#A9C27F',
  onPrimary: '#141A12',
  primaryTint: '#34442A',
  selected: '#A9C27F',
  onSelected: '#141A12',
  accentFill: brand.amber,
  onAccent: '#1F2A19',
  accent: brand.amber,
  underWay: brand.amber,
  heart: '#F08A6B',

  good: '#A8DB9B',
  goodTint: '#263D22',
  waiting: '#F0C283',
  waitingTint: '#40311A',
  bad: '#F7A79C',
  badTint: '#47231E',
  neutral: '#BFC7B3',
  neutralTint: '#2C3727',
};

/** The roles as they read on the deep green of a header or a highlighted card. */
export function onDeep(colors: Colors): Colors {
  return {
    ...darkColors,
    page: colors.deep,
    card: colors.deepMuted,
    border: colors.deepMuted,
    controlBorder: '#5C6A53',
    muted: '#485B41',
    skeleton: '#485B41',
    deep: colors.deep,
    deepMuted: colors.deepMuted,
    text: colors.onDeep,
    quiet: colors.onDeepQuiet,
    primary: colors.accentFill,
    onPrimary: colors.onAccent,
    selected: colors.accentFill,
    onSelected: colors.onAccent,
    underWay: '#94804D',
  };
}

/** White initials keep a contrast of 4.5 on each. */
export const avatarColors = ['#4F6633', '#A85A1C', '#44607A', '#84486B', '#2F6F68', '#75622A'];

export const gradients = {
  honey: { light: ['#F8DFB4', '#E5AE67'], dark: ['#6B5230', '#463218'] },
  herb: { light: ['#DDE8C6', '#B2CA8B'], dark: ['#4A5C35', '#2E3C20'] },
  berry: { light: ['#F8D9CD', '#E8AB93'], dark: ['#6D463A', '#472A21'] },
  sea: { light: ['#D7E4EB', '#A6C1D1'], dark: ['#3F5562', '#273741'] },
  plum: { light: ['#E8DAEA', '#C6ABCC'], dark: ['#57445E', '#392B3E'] },
} as const;

export type GradientName = keyof typeof gradients;
