import type { Config } from 'tailwindcss';
import defaultTheme from 'tailwindcss/defaultTheme';
// @ts-expect-error The preset ships an empty declaration file.
import nativewind from 'nativewind/preset';
import { colors, fonts, sizes, statusColors } from './theme/tokens';

// Text follows the reader's font size; gaps stay put, in the browser as on a phone.
const spacing = Object.fromEntries(
  Object.entries(defaultTheme.spacing as Record<string, string>).map(([step, size]) => [
    step,
    size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
  ]),
);

export default {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  presets: [nativewind],
  theme: {
    spacing: { ...spacing, target: `${sizes.target}px`, field: `${sizes.field}px` },
    extend: {
      colors: { ...colors, status: statusColors },
      fontFamily: { regular: [fonts.regular, 'sans-serif'], strong: [fonts.bold, 'sans-serif'] },
      maxWidth: { readable: `${sizes.readable}px` },
    },
  },
} satisfies Config;
