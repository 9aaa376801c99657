import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSyncStale } from '../../database/repositories/reports/agentSync';
import { formatDateTime } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { useAppSelector } from '../../store/store';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { useMemberSession } from '../common/hooks/useSession';
import { useToday } from '../common/hooks/useToday';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { useStaleAgents } from './useStaleAgents';

/** Says that this device lacks what others have recorded since its last pull. */
export function StaleDeviceBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const { clock } = useMemberSession();
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  if (lastSyncedAt === null || !isSyncStale(lastSyncedAt, clock.getTime())) return null;
  return (
    <Banner
      tone="warning"
      icon="sync-alert"
      message={t('reports.stale.thisPhone', { time: formatDateTime(lastSyncedAt, today) })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Sync' })}
    />
  );
}

/** Says that receipts may be missing from the totals, and opens the list of agents who hold them. */
export function StaleAgentsBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const staleAgents = useStaleAgents();
  const [isOpen, setIsOpen] = useState(false);
  if (!staleAgents?.agents.length) return null;

  const { agents, checkedAt } = staleAgents;
  const closeDialog = (): void => setIsOpen(false);
  function openMember(memberId: string): void {
    closeDialog();
    navigation.navigate('MemberDetail', { memberId });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="cellphone-off"
        message={t('reports.stale.agentCount', { count: agents.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('reports.stale.title')}
          onClose={closeDialog}
          actions={<Button label={t('common.done')} onPress={closeDialog} />}
        >
          <Text color="text-muted">{t('reports.stale.explanation')}</Text>
          {agents.map(({ memberId, name, lastSyncedAt }) => (
            <ListRow
              key={memberId}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={t('sync.lastSynced', { time: formatDateTime(lastSyncedAt, today) })}
              onPress={() => openMember(memberId)}
            />
          ))}
          <Text variant="secondary">
            {t('reports.stale.checkedAt', { time: formatDateTime(checkedAt, today) })}
          </Text>
        </Dialog>
      )}
    </>
  );
}
