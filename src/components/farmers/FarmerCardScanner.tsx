import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findFarmerByCode } from '../../database/repositories/farmerRepository';
import { FullScreenModal } from '../common/FullScreenModal';
import { useModalDismissal } from '../common/hooks/useModalDismissal';
import { useMemberSession } from '../common/hooks/useSession';
import { QrScannerPage, type ScanResult } from '../common/QrScannerPage';

/** Finds a farmer by their card's QR code or their typed member ID. */
export function FarmerCardScanner({
  onSelect,
  onClose,
}: {
  onSelect: (farmerId: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { database } = useMemberSession();
  const { dismissalProps, dismissModal } = useModalDismissal();

  async function selectFarmer(code: string): Promise<ScanResult | undefined> {
    const farmer = await database.read((db) => findFarmerByCode(db, code));
    if (!farmer) return { tone: 'danger', message: t('farmers.scan.notFound') };
    if (farmer.deleted) return { tone: 'danger', message: t('farmers.deleted') };
    dismissModal(() => onSelect(farmer.id));
    return undefined;
  }

  return (
    <FullScreenModal onClose={onClose} {...dismissalProps}>
      <QrScannerPage
        title={t('farmers.scan.title')}
        explanation={t('farmers.scan.explanation')}
        codeLabel={t('fields.member_code')}
        onCode={selectFarmer}
        onClose={onClose}
      />
    </FullScreenModal>
  );
}
