const path = require('node:path');

const { light } = require('./src/theme/palettes.json');

const steps = [0, 0.5, 1, 2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 24, 28, 32, 40, 48, 64];

/** Sizes follow the system's text size. Below a line height of 1.6, vowel signs are clipped. */
function type(pixels) {
  return [`${pixels / 16}rem`, `${Math.ceil(pixels * 1.6) / 16}rem`];
}

module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // react-native-web has its own reset, and Tailwind's would override its placeholder colour.
  corePlugins: { preflight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((name) => [name, `var(--${name})`])),
    },
    spacing: Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])),
    borderRadius: { none: '0px', small: '12px', control: '18px', card: '24px', full: '9999px' },
    fontSize: {
      hero: type(30),
      title: type(22),
      heading: type(18),
      body: type(16),
      small: type(14),
      // Five labels share 320 pixels, so these alone keep their size.
      tab: ['13px', '21px'],
    },
    extend: {
      // Android needs one family per weight, and no fontWeight.
      fontFamily: { regular: 'NotoSansBengali_400Regular', strong: 'NotoSansBengali_700Bold' },
      maxWidth: { content: '600px' },
    },
  },
};
