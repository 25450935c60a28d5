const path = require('node:path');
const { light } = require('./src/theme/palettes.json');

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
      borderRadius: { card: '20px', input: '14px', sheet: '24px' },
    },
  },
};
