const palette = require('./core/palette.json');

const eachColor = (colors, toEntry) =>
  Object.fromEntries(Object.entries(colors).map(toEntry));

const variables = colors =>
  eachColor(colors, ([name, value]) => [`--${name}`, value]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...eachColor(palette.light, ([name]) => [name, `var(--${name})`]),
    },
    extend: {
      // Android finds a bundled font by its file name, so each weight is a family.
      fontFamily: {
        body: ['Inter-Regular'],
        label: ['Inter-Medium'],
        strong: ['Inter-SemiBold'],
        title: ['Sora-SemiBold'],
        display: ['Sora-Bold'],
      },
      borderRadius: {control: '10px'},
    },
  },
  corePlugins: {fontWeight: false},
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(palette.dark),
        },
      }),
  ],
};
