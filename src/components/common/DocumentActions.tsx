import type { ReactNode } from 'react';

import { useAdapters } from './hooks/useAdapters';
import { SharePrintButtons } from './SharePrintButtons';

/** Shares a document as a PDF, or prints it. */
export function DocumentActions({
  title,
  renderHtml,
}: {
  title: string;
  renderHtml: () => Promise<string>;
}): ReactNode {
  const { documents } = useAdapters();
  return (
    <SharePrintButtons
      primaryAction="print"
      onShare={async () => documents.shareHtmlAsPdf(await renderHtml(), title)}
      onPrint={async () => documents.printHtml(await renderHtml())}
    />
  );
}
