import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../support/variants';

/** Saves a picture of the HTML document that the button `buttonName` prints, on paper `widthPx` wide. */
export async function capturePrintout(app, name, buttonName, widthPx) {
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.pressButton(buttonName)]);
  await saveDocumentPage(app, name, popup, widthPx);
}

/** Saves a picture of the HTML document that the button `buttonName` shares, on paper `widthPx` wide. */
export async function captureSharedDocument(app, name, buttonName, widthPx) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(buttonName)]);
  const documentPage = await app.page.context().newPage();
  await documentPage.setContent(await readFile(await download.path(), 'utf8'));
  await saveDocumentPage(app, name, documentPage, widthPx);
}

/** A phone has a Devanagari font, and the computer that captures may not. */
async function addFonts(documentPage) {
  for (const [weight, fontName] of Object.entries({ 400: '400Regular', 700: '700Bold' })) {
    const font = await readFile(
      require.resolve(`@expo-google-fonts/mukta/${fontName}/Mukta_${fontName}.ttf`),
      'base64',
    );
    await documentPage.addStyleTag({
      content: `@font-face { font-family: Mukta; font-weight: ${weight}; src: url(data:font/ttf;base64,${font}) }`,
    });
  }
  await documentPage.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
}

async function saveDocumentPage(app, name, documentPage, widthPx) {
  await documentPage.waitForLoadState();
  await addFonts(documentPage);
  await documentPage.setViewportSize({ width: widthPx, height: 200 });
  await documentPage.screenshot({
    path: path.join(OUTPUT_DIRECTORY, app.variant.language, `${name}.png`),
    fullPage: true,
  });
  await documentPage.close();
}
