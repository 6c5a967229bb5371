import { create, plugin } from 'twrnc';
import { MAX_COLUMN_WIDTH } from '../../constants/layout.js';
import { PALETTE } from './palette.js';

// Each weight is its own family, because Android resolves a bundled font by its file name.
const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'SpaceMono-Regular',
  'mono-bold': 'SpaceMono-Bold',
};

const CUSTOM_UTILITIES = {
  column: { width: '100%', maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  'shadow-card': { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)' },
  'shadow-floating': { boxShadow: '0 2px 12px rgba(0, 0, 0, 0.18)' },
};

function createTheme(scheme) {
  const colors = PALETTE[scheme];
  const tw = create({
    theme: { colors, fontFamily: FONT_FAMILIES },
    plugins: [plugin(({ addUtilities }) => addUtilities(CUSTOM_UTILITIES))],
  });
  return { tw, colors, isDark: scheme === 'dark' };
}

// One twrnc instance per scheme lets memoized components follow the theme through context.
export const LIGHT_THEME = createTheme('light');
export const DARK_THEME = createTheme('dark');
