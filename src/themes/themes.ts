import { darkColors, lightColors, type Colors } from './colors';

/** A radial tint of the header. `x` and `radiusX` are fractions of the width; the rest is in points. */
export interface HeaderGlow {
  color: string;
  opacity: number;
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  categoryColors: readonly string[];
  cardGradient: readonly string[];
  headerGradient: readonly string[];
  headerGlows: readonly HeaderGlow[];
}

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  categoryColors: ['#B45309', '#A81F5B', '#1D5FC4', '#0F766E', '#7B3FA0'],
  cardGradient: ['#1E2E47', '#2D4263', '#4A6390'],
  headerGradient: ['#E4E9F2', '#F4F6F9'],
  headerGlows: [
    { color: '#96ACD4', opacity: 0.5, x: 0, y: 540, radiusX: 0.6, radiusY: 320 },
    { color: '#7A94C4', opacity: 0.62, x: 1, y: 180, radiusX: 0.64, radiusY: 380 },
    { color: '#FFFFFF', opacity: 1, x: 0.08, y: 0, radiusX: 0.7, radiusY: 250 },
  ],
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  categoryColors: ['#F5B155', '#FF8FB4', '#7FB0FF', '#4FD1C5', '#C99BE0'],
  cardGradient: ['#181C26', '#181C26'],
  headerGradient: ['#04050A', '#04050A'],
  headerGlows: [
    { color: '#2D4263', opacity: 0.8, x: 0.14, y: 20, radiusX: 0.86, radiusY: 270 },
    { color: '#4A6390', opacity: 0.32, x: 0.96, y: 180, radiusX: 0.56, radiusY: 190 },
  ],
};

export function getCategoryColor(theme: Theme, colorIndex: number): string {
  return theme.categoryColors[colorIndex] ?? theme.colors.primary;
}
