import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { usePermission } from '../common/hooks/useSession';

/** Opens a record's entries in the audit log. Only the admin sees it. */
export function HistoryButton({ rowId }: { rowId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  if (!usePermission('reviewRecords')) return null;
  return (
    <Button
      variant="link"
      icon="history"
      label={t('audit.history')}
      onPress={() => navigation.push('RecordHistory', { rowId })}
    />
  );
}
