import type { SkyPeriod } from '../prayer/skyPeriod';

// Shared by the app and by what the server draws: public pages, emails and PDFs.

export const LIGHT_PALETTE = {
  background: '#F6F5FC',
  surface: '#FFFFFF',
  muted: '#EFEDF9',
  border: '#E6E3F3',
  text: '#17142E',
  secondary: '#5F5B78',
  primary: '#4F46E5',
  primaryTint: '#ECEAFE',
  onPrimary: '#FFFFFF',
  success: '#047857',
  successTint: '#DDF6EA',
  warning: '#975405',
  warningTint: '#FEF1D6',
  danger: '#BE2436',
  dangerTint: '#FDE6E8',
  info: '#1A5BBF',
  infoTint: '#E3EEFD',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  background: '#0F0C20',
  surface: '#1A1633',
  muted: '#252045',
  border: '#2D2850',
  text: '#F5F3FF',
  secondary: '#A9A4C7',
  primary: '#A5A0FF',
  primaryTint: '#2A2560',
  onPrimary: '#14102E',
  success: '#5EE0A8',
  successTint: '#12362C',
  warning: '#F5C66B',
  warningTint: '#3A2C12',
  danger: '#FF8F9B',
  dangerTint: '#431A24',
  info: '#8DBBFF',
  infoTint: '#16294D',
};

/** The same in every theme. `gold` is only for dark backgrounds. */
export const FIXED_COLORS = {
  gold: '#F5C66B',
  sun: '#FFE9BC',
  sunGlow: '#FFE2A8',
  onSky: '#FFFFFF',
  onSkyTint: 'rgba(255, 255, 255, 0.18)',
  brandGradientStart: '#3730A3',
  brandGradientEnd: '#7C3AED',
  backdrop: '#0B0A24',
};

export const SKY_GRADIENT_OFFSETS = [0, 0.62, 1] as const;

export const SKY_COLORS: Record<
  SkyPeriod,
  { gradient: [string, string, string]; skyline: string }
> = {
  dawn: { gradient: ['#1E1B4B', '#5B3FA8', '#E58FA0'], skyline: '#191450' },
  morning: { gradient: ['#2439B8', '#3568DC', '#8CCBF5'], skyline: '#191450' },
  afternoon: { gradient: ['#312A9C', '#6552D0', '#F3B782'], skyline: '#191450' },
  dusk: { gradient: ['#2E1065', '#86358A', '#F58A5E'], skyline: '#191450' },
  night: { gradient: ['#0B0A24', '#1E1B4B', '#44379F'], skyline: '#0F0C20' },
};
