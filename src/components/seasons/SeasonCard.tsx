import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SeasonStatus } from '../../../domain/cropSeason';
import type { CropSeason } from '../../database/tables/farmTables';
import { formatKg, joinDetails } from '../../i18n/format';
import { ArtDisc } from '../common/Art';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { suggestCommodityArt } from '../common/commodityArt';
import { useToday } from '../common/hooks/useToday';
import { ProgressBar } from '../common/ProgressBar';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import type { Tone } from '../common/tones';
import { describeSeasonProgress, formatSeasonName } from './seasonText';

const statusTones: Record<SeasonStatus, Tone> = {
  planned: 'neutral',
  sown: 'info',
  growing: 'success',
  harvested: 'neutral',
  abandoned: 'danger',
};

export function SeasonCard({ season, onPress }: { season: CropSeason; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const progress = describeSeasonProgress(season, useToday());
  return (
    <Card onPress={onPress} className="flex-row gap-3">
      <ArtDisc name={suggestCommodityArt(season.crop)} />
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="strong" className="max-w-full grow">
            {formatSeasonName(season)}
          </Text>
          <Badge tone={statusTones[season.status]} label={t(`seasons.statuses.${season.status}`)} />
          <SyncBadge state={season.sync_state} />
        </View>
        <ProgressBar fraction={progress.fraction} />
        <Text variant="secondary">
          {joinDetails(progress.text, t('seasons.expected', { weight: formatKg(season.expected_yield_kg) }))}
        </Text>
      </View>
    </Card>
  );
}
