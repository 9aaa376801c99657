import { useTranslation } from 'react-i18next';

import { type SeasonStatus } from '../../../domain/cropSeason';
import { setSeasonStatus } from '../../database/repositories/seasonRepository';
import { useConfirmation } from '../common/ConfirmationProvider';
import { useAction } from '../common/hooks/useAction';
import { useSaveFeedback } from '../common/hooks/useSaveFeedback';
import { useMemberSession } from '../common/hooks/useSession';

type TargetStatus = Exclude<SeasonStatus, 'planned'>;

/** Returns a function that moves the season to a status, after a confirmation. */
export function useSeasonStatusChange(seasonId: string): (status: TargetStatus) => Promise<void> {
  const { t } = useTranslation();
  const session = useMemberSession();
  const showSaveFeedback = useSaveFeedback();
  const requestConfirmation = useConfirmation();

  return useAction(async (status: TargetStatus) => {
    const isConfirmed = await requestConfirmation({
      title: t('seasons.statusTitle', { status: t(`seasons.statuses.${status}`) }),
      message: t('seasons.statusMessage'),
      confirmLabel: t(`seasons.actions.${status}`),
      isDestructive: status === 'abandoned',
    });
    if (!isConfirmed) return;
    await session.write((context) => setSeasonStatus(context, seasonId, status));
    showSaveFeedback();
  }).run;
}
