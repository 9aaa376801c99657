import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { DocumentOutput } from '../deviceAdapters';

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const documentOutput: DocumentOutput = {
  async shareViewAsImage(view, title) {
    const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // view-shot returns a URI on Android and a bare path on iOS; expo-sharing needs a file URI.
    const uri = location.startsWith('file://') ? location : `file://${location}`;
    await Sharing.shareAsync(uri, { dialogTitle: title, mimeType: 'image/png', UTI: 'public.png' });
  },
  async shareHtmlAsPdf(html, title) {
    const { uri } = await Print.printToFileAsync({ html });
    await Sharing.shareAsync(uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async printHtml(html) {
    try {
      await Print.printAsync({ html });
    } catch (error) {
      const isCancelled = error instanceof Error && 'code' in error && error.code === PRINT_CANCELLED_CODE;
      if (!isCancelled) throw error;
    }
  },
};
