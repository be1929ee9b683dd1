import type { Config } from 'tailwindcss';

import { palette, typeface, widths } from './src/theme/tokens';

// Browsers take the glyphs that Onest lacks from the system's font; phones read the first name alone.
const face = (name: string) => [name, 'system-ui', 'sans-serif'];

export default {
  content: ['./App.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's types declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...palette, transparent: 'transparent' },
    // Each weight is a font file of its own, so a weight is a family here.
    fontFamily: Object.fromEntries(Object.entries(typeface).map(([weight, name]) => [weight, face(name)])),
    fontWeight: {},
    fontSize: {
      chart: ['0.6875rem', '0.875rem'],
      xs: ['0.75rem', '1rem'],
      sm: ['0.875rem', '1.25rem'],
      base: ['1rem', '1.375rem'],
      xl: ['1.25rem', '1.75rem'],
      '2xl': ['1.5rem', '1.875rem'],
      '4xl': ['2.25rem', '2.75rem'],
    },
    extend: {
      // In pixels, so that larger text does not also widen every gutter.
      spacing: Object.fromEntries(
        [0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16, 18, 20, 24, 28, 32].map((step) => [
          step,
          `${step * 4}px`,
        ]),
      ),
      borderRadius: { field: '12px', entry: '16px', card: '24px', sheet: '28px' },
      maxWidth: { form: `${widths.form}px`, reading: `${widths.reading}px` },
    },
  },
} satisfies Config;
