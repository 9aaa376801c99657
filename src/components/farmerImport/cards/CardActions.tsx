import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Farmer } from '../../../database/tables/farmers';
import { Button } from '../../common/Button';
import { useAction } from '../../common/hooks/useAction';
import { useAdapters } from '../../common/hooks/useAdapters';
import { useProfile } from '../../common/hooks/useSession';
import { renderFarmerCardsHtml } from './renderFarmerCardsHtml';

export function CardActions({ farmers, title }: { farmers: Farmer[]; title: string }): ReactNode {
  const { t } = useTranslation();
  const { documents } = useAdapters();
  const { organisation } = useProfile();
  const renderCards = (): Promise<string> => renderFarmerCardsHtml(farmers, organisation.name);
  const printing = useAction(async () => documents.printHtml(await renderCards()));
  const sharing = useAction(async () => documents.shareHtmlAsPdf(await renderCards(), title));

  return (
    <View className="flex-row gap-3">
      <Button
        variant="outline"
        className="flex-1"
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={sharing.run}
        isBusy={sharing.isRunning}
      />
      <Button
        className="flex-1"
        icon="printer-outline"
        label={t('common.print')}
        onPress={printing.run}
        isBusy={printing.isRunning}
      />
    </View>
  );
}
