import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSyncedRecently } from '../../../domain/ledger/balance';
import { formatDateTime } from '../../i18n/format';
import { useAppSelector } from '../../store/store';
import { Banner } from '../common/Banner';
import { useMemberSession } from '../common/hooks/useSession';
import { useToday } from '../common/hooks/useToday';

const CHECK_INTERVAL_MS = 10_000;

/** Returns the reason why the balances on this device may be outdated, or null when they are current. */
export function useOutdatedDuesWarning(): string | null {
  const { t } = useTranslation();
  const { clock } = useMemberSession();
  const today = useToday();
  const phase = useAppSelector((state) => state.sync.initialPullPhase);
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  const [now, setNow] = useState(() => clock.getTime());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock]);

  if (phase === null) return null;
  if (phase !== 'complete' || lastSyncedAt === null) return t('payments.warnings.incomplete');
  if (hasSyncedRecently(lastSyncedAt, now)) return null;
  return t('payments.warnings.notSynced', { time: formatDateTime(lastSyncedAt, today) });
}

export function OutdatedDuesBanner(): ReactNode {
  const warning = useOutdatedDuesWarning();
  return warning && <Banner tone="warning" icon="cloud-alert-outline" message={warning} />;
}
