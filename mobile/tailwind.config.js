const { palettes, radii } = require('./src/theme/tokens');

const themed = Object.keys(palettes.light).map((name) => [name, `var(--${name})`]);

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(themed),
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, px]) => [name, `${px}px`]),
      ),
    },
  },
};
