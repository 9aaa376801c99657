import { Dimensions } from 'react-native';

import { fontSizes } from '../../src/theme';

/** This key in localStorage stands in for the system's font scale. It is read at start-up. */
const FONT_SCALE_KEY = 'preview.fontScale';

/** Scales font sizes and line heights, and reports the scale in `Dimensions`, as a phone does. */
export function applyFontScale(): void {
  const fontScale = Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1);
  const sheet = new CSSStyleSheet();
  for (const [name, [size, lineHeight]] of Object.entries(fontSizes)) {
    sheet.insertRule(`.text-${name} {
      font-size: calc(${size} * ${fontScale}) !important;
      line-height: calc(${lineHeight} * ${fontScale}) !important;
    }`);
  }
  document.adoptedStyleSheets.push(sheet);

  // react-native-web resets fontScale to 1 on each resize.
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
