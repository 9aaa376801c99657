import { File } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { DocumentOutput } from '../deviceAdapters';
import { shareFile } from './shareFile';
import { withTimeout } from './withTimeout';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';
/** A4 in points, where the default is US Letter. iOS has no margins of its own, and a printer cuts off the edge. */
const PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 18, right: 18, bottom: 18, left: 18 } };
/** On Android, the promise stays pending if the web view never finishes loading. */
const PDF_TIMEOUT_MS = 120_000;
/** File systems allow 255 bytes, and a Devanagari character takes 3. */
const FILE_NAME_MAX_LENGTH = 80;

async function renderPdf(html: string): Promise<Uint8Array> {
  const { uri } = await withTimeout(
    Print.printToFileAsync({ html, ...PAGE_OPTIONS }),
    PDF_TIMEOUT_MS,
    'printToFileAsync',
  );
  const file = new File(uri);
  const content = await file.bytes();
  file.delete();
  return content;
}

export const documentOutput: DocumentOutput = {
  async shareViewAsImage(view, title) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // view-shot returns a URI on Android and a bare path on iOS; expo-sharing needs a file URI.
    const uri = location.startsWith('file://') ? location : `file://${location}`;
    await Sharing.shareAsync(uri, { dialogTitle: title, mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareHtmlAsPdf(html, title) {
    // The recipient sees the file's name, and expo-print names it with a UUID.
    const name = `${title.slice(0, FILE_NAME_MAX_LENGTH)}.pdf`;
    await shareFile({ name, content: await renderPdf(html) }, 'application/pdf');
  },
  async printHtml(html) {
    try {
      await Print.printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      const isCancelled = error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
      if (!isCancelled) throw error;
    }
  },
};
