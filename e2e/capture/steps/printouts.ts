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

async function saveDocumentPage(app, name, documentPage, widthPx) {
  await documentPage.waitForLoadState();
  await documentPage.setViewportSize({ width: widthPx, height: 200 });
  await documentPage.screenshot({
    path: path.join(OUTPUT_DIRECTORY, app.variant.language, `${name}.png`),
    fullPage: true,
  });
  await documentPage.close();
}
