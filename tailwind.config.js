const plugin = require('tailwindcss/plugin');
const { light, dark } = require('./theme/colors.json');

function mapTokens(palette, createEntry) {
  return Object.fromEntries(Object.entries(palette).map(createEntry));
}

function createVariables(palette) {
  return mapTokens(palette, ([token, value]) => [`--color-${token}`, value]);
}

const colorVariables = plugin(({ addBase }) => {
  addBase({
    ':root': createVariables(light),
    '@media (prefers-color-scheme: dark)': { ':root': createVariables(dark) },
  });
});

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './{components,navigation,screens}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // Each weight is its own font file, so `font-bold` selects a family and not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...mapTokens(light, ([token]) => [token, `var(--color-${token})`]),
      transparent: 'transparent',
      scrim: 'rgba(0, 0, 0, 0.45)',
    },
    fontFamily: {
      regular: 'PlusJakartaSans-Regular',
      medium: 'PlusJakartaSans-Medium',
      semibold: 'PlusJakartaSans-SemiBold',
      bold: 'PlusJakartaSans-Bold',
      'display-semibold': 'Fraunces-SemiBold',
      'display-bold': 'Fraunces-Bold',
    },
    fontSize: {
      hero: ['44px', '52px'],
      screen: ['32px', '38px'],
      cookingLarge: ['40px', '52px'],
      cooking: ['28px', '38px'],
      cookingSmall: ['22px', '31px'],
      title: ['26px', '31px'],
      section: ['19px', '24px'],
      card: ['16px', '20px'],
      large: ['16px', '24px'],
      body: ['15px', '22px'],
      secondary: ['13px', '18px'],
      tag: ['12px', '16px'],
    },
    extend: {
      borderRadius: { input: '14px', card: '20px', sheet: '28px' },
      maxWidth: { form: '440px', content: '680px', wide: '1000px' },
      spacing: { gutter: '20px', grid: '14px', touch: '44px', control: '52px' },
    },
  },
  plugins: [colorVariables],
};
