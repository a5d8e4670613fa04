const path = require('node:path');

const { brandColors, statusColors, themes } = require('./theme.config');

const colorNames = Object.keys({ ...themes.sage.light, ...statusColors.light, ...brandColors });

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because the development entry point runs from dev/.
  content: ['app', 'components'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A phone has no style reset, so the browser preview gets none either.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    extend: {
      spacing: { gutter: '18px' },
      maxWidth: { content: '640px' },
      borderRadius: {
        badge: '8px',
        tile: '12px',
        button: '14px',
        card: '16px',
        chart: '20px',
        sheet: '24px',
      },
    },
  },
};
