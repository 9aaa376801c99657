import { captureRef } from 'react-native-view-shot';

import type { DocumentOutput } from '../../src/device/deviceAdapters';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function createHtmlUrl(html: string): string {
  return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
}

/** Sharing downloads the file, and printing opens the page in a new tab. */
export const browserDocuments: DocumentOutput = {
  shareViewAsImage: async (view, title) =>
    downloadFile(await captureRef(view, { format: 'png', result: 'data-uri' }), `${title}.png`),
  shareHtmlAsPdf: async (html, title) => downloadFile(createHtmlUrl(html), `${title}.html`),
  printHtml: async (html) => void open(createHtmlUrl(html)),
};
