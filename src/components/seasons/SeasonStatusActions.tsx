import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { nextSeasonStatuses, type SeasonStatus } from '../../../domain/cropSeason';
import { setSeasonStatus } from '../../database/repositories/seasonRepository';
import type { CropSeason } from '../../database/tables/farmTables';
import { Button } from '../common/Button';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useAdapters } from '../common/hooks/useAdapters';
import { useMemberSession } from '../common/hooks/useSession';

/** The next status as the main button, then the harvest if that is a later step, then abandoning. */
export function SeasonStatusActions({ season }: { season: CropSeason }): ReactNode {
  const { t } = useTranslation();
  const session = useMemberSession();
  const { playSuccessHaptic } = useAdapters();
  const requestConfirmation = useConfirmation();

  const statusChange = useAction(async (status: Exclude<SeasonStatus, 'planned'>) => {
    const isConfirmed = await requestConfirmation({
      title: t('seasons.statusTitle', { status: t(`seasons.statuses.${status}`) }),
      message: t('seasons.statusMessage'),
      confirmLabel: t(`seasons.actions.${status}`),
      isDestructive: status === 'abandoned',
    });
    if (!isConfirmed) return;
    await session.write((context) => setSeasonStatus(context, season.id, status));
    playSuccessHaptic();
  });

  const [nextStatus] = nextSeasonStatuses[season.status];
  if (!nextStatus) return null;
  return (
    <>
      <Button label={t(`seasons.actions.${nextStatus}`)} onPress={() => statusChange.run(nextStatus)} />
      {season.status === 'sown' && (
        <Button
          variant="outline"
          label={t('seasons.actions.harvested')}
          onPress={() => statusChange.run('harvested')}
        />
      )}
      <Button
        variant="dangerLink"
        label={t('seasons.actions.abandoned')}
        onPress={() => statusChange.run('abandoned')}
      />
    </>
  );
}
