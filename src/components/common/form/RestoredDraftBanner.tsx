import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';

interface RestoredDraftBannerProps {
  /** Absent when the form did not open with a draft. */
  onDiscard: (() => void) | undefined;
  /** Set when the form was opened for one farmer or farm, and holds the draft of another. */
  mismatch?: 'farmer' | 'farm' | false;
}

/** Says that the form opened with a stored draft, and offers to start again. */
export function RestoredDraftBanner({ onDiscard, mismatch }: RestoredDraftBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!onDiscard) return null;
  return (
    <Banner
      tone={mismatch ? 'danger' : 'info'}
      icon="history"
      message={mismatch ? t(`common.draftOfAnother.${mismatch}`) : t('common.draftRestored')}
      trailing={<Button variant="link" label={t('common.discard')} onPress={onDiscard} />}
    />
  );
}
