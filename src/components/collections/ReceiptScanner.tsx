import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type CollectionListItem, findByReceiptNumber } from '../../database/repositories/collectionQueries';
import { FullScreenModal } from '../common/FullScreenModal';
import { useMemberSession } from '../common/hooks/useSession';
import { QrScannerPage, type ScanResult } from '../common/QrScannerPage';

interface ReceiptScannerProps {
  onFound: (item: CollectionListItem) => ScanResult | undefined;
  onClose: () => void;
  footer?: ReactNode;
}

/** Finds collections by the QR code or the number of their receipts. It covers the page while it is mounted. */
export function ReceiptScanner({ onFound, onClose, footer }: ReceiptScannerProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useMemberSession();

  async function findReceipt(text: string): Promise<ScanResult | undefined> {
    const item = await database.read((db) => findByReceiptNumber(db, text));
    return item ? onFound(item) : { tone: 'danger', message: t('collections.scan.notFound') };
  }

  return (
    <FullScreenModal onClose={onClose}>
      <QrScannerPage
        title={t('collections.scan.title')}
        explanation={t('collections.scan.explanation')}
        codeLabel={t('collections.scan.codeLabel')}
        onCode={findReceipt}
        onClose={onClose}
        footer={footer}
      />
    </FullScreenModal>
  );
}
