import type { ColorScheme } from './colors';

/** Series colours in order of use. Each has a contrast of at least 3 on its scheme's surface. */
export const CHART_COLORS_BY_SCHEME: Record<ColorScheme, string[]> = {
  light: [
    '#006CD5',
    '#C96A00',
    '#367C39',
    '#8E44AD',
    '#00838F',
    '#C2185B',
    '#827717',
    '#5C6BC0',
    '#8D6E63',
    '#6D6D6D',
  ],
  dark: [
    '#2D98FF',
    '#FF9500',
    '#4CAF50',
    '#C58AF9',
    '#26C6DA',
    '#F48FB1',
    '#D4E157',
    '#9FA8DA',
    '#BCAAA4',
    '#9BA1A6',
  ],
};
