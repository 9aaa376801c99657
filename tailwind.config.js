const { colors, fontFamilies, fontSizes, sizes } = require('./src/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: { colors, fontFamily: fontFamilies, fontSize: fontSizes, extend: { spacing: sizes } },
};
