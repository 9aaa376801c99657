import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ArchiveOperation, setArchived } from '../../database/repositories/referenceRepository';
import type { ReferenceRow } from '../../database/tables/referenceTables';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession } from '../common/hooks/useSession';

/** Archives or restores an existing entry of reference data. */
export function ArchiveButton({
  operation,
  row,
}: {
  operation: ArchiveOperation;
  row: ReferenceRow;
}): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const requestConfirmation = useConfirmation();

  const showSaveFeedback = useSaveFeedback();

  const toggle = useAction(async () => {
    const isConfirmed =
      row.archived ||
      (await requestConfirmation({
        title: t('settings.archiveTitle', { name: row.name }),
        message: t('settings.archiveMessage'),
        confirmLabel: t('settings.archive'),
      }));
    if (!isConfirmed) return;
    await session.write((context) => setArchived(context, operation, row.id, !row.archived));
    showSaveFeedback();
  });

  if (!row.archived)
    return (
      <Button
        variant="dangerLink"
        icon="archive-outline"
        label={t('settings.archive')}
        onPress={toggle.run}
      />
    );
  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      title={t('settings.archived')}
      message={t('settings.archivedMessage')}
      trailing={<Button variant="link" label={t('settings.restore')} onPress={toggle.run} />}
    />
  );
}
