import { colors } from './theme.js';

/** Ground and text tone of each button variant. */
export const controlLooks = {
  primary: { backgroundColor: colors.cream, tone: 'dark' },
  secondary: { backgroundColor: colors.raised, tone: 'plain' },
  dark: { backgroundColor: colors.surface, tone: 'plain' },
  danger: { backgroundColor: colors.red, tone: 'dark' },
  bare: { backgroundColor: 'transparent', tone: 'plain' },
};
