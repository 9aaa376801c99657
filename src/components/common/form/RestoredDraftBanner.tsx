import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';

/** Says that the form opened with a stored draft, and offers to start again. `onDiscard` is absent when it did not. */
export function RestoredDraftBanner({ onDiscard }: { onDiscard: (() => void) | undefined }): ReactNode {
  const { t } = useTranslation();
  if (!onDiscard) return null;
  return (
    <Banner
      tone="info"
      icon="history"
      message={t('common.draftRestored')}
      trailing={<Button variant="link" label={t('common.discard')} onPress={onDiscard} />}
    />
  );
}
