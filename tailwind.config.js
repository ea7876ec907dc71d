const { FONTS, PALETTES } = require('./src/constants/theme');

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`]),
);

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/standIns/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font family; Android ignores a custom font that has a fontWeight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: FONTS,
  },
};
