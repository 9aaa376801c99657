import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/store';
import { Banner } from './Banner';
import { Text } from './Text';

/** Says that lists and totals are incomplete, and shows the progress, until the first pull cycle ends. */
export function IncompleteDataBanner(): ReactNode {
  const { t } = useTranslation();
  const phase = useAppSelector((state) => state.sync.initialPullPhase);
  const percent = useAppSelector((state) => Math.floor(state.sync.pullProgress * 100));
  if (phase === null || phase === 'complete') return null;
  return (
    <Banner
      tone="info"
      icon="cloud-download-outline"
      message={t('sync.incompleteData')}
      trailing={<Text variant="strong" color="info">{`${percent}%`}</Text>}
    />
  );
}
