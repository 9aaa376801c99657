import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/store';
import { Banner } from './Banner';

/** Says that lists and totals are incomplete, until the first pull cycle ends. */
export function IncompleteDataBanner(): ReactNode {
  const { t } = useTranslation();
  const phase = useAppSelector((state) => state.sync.initialPullPhase);
  if (phase === null || phase === 'complete') return null;
  return <Banner tone="info" icon="cloud-download-outline" message={t('sync.incompleteData')} />;
}
