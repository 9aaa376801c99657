import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { grades } from '../../../domain/gradeRate';
import type { CommodityRates } from '../../database/repositories/gradeRateRepository';
import { formatRupees } from '../../i18n/numberFormat';
import { ArtDisc } from '../common/Art';
import { Card } from '../common/Card';
import { getCommodityArt } from '../common/commodityArt';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function CommodityRatesCard({
  commodity,
  rates,
  onPress,
}: CommodityRates & { onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <ArtDisc name={getCommodityArt(commodity.icon)} />
        <View className="flex-1">
          <Text variant="strong">{commodity.name}</Text>
          <Text variant="secondary">{t('settings.rates.todayPerKg')}</Text>
        </View>
        {onPress && <Icon name="chevron-right" color="text-muted" />}
      </View>
      <View className="flex-row flex-wrap gap-2">
        {grades.map((grade) => {
          const rate = rates[grade];
          return (
            <View
              key={grade}
              className={`min-w-[28%] grow items-center rounded-xl px-1 py-1.5 ${rate ? 'bg-success-background' : 'bg-input-background'}`}
            >
              <Text variant="secondary">{t('common.gradeName', { grade })}</Text>
              <Text variant="strong" color={rate ? 'success' : 'text-muted'}>
                {rate ? formatRupees(rate.rate_per_kg) : t('settings.rates.notSet')}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
