import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createDateRange } from '../../../domain/date';
import { getPeriodRange } from '../../../domain/reports/period';
import { type TabParamList, useMainNavigation } from '../../navigation/routeTypes';
import { useSyncRefreshControl } from '../common/hooks/useSyncRefreshControl';
import { useToday } from '../common/hooks/useToday';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { Screen } from '../common/Screen';
import { CollectionsSection } from './collections/CollectionsSection';
import { HarvestSection } from './harvest/HarvestSection';
import { periodChoices, PeriodPicker } from './PeriodPicker';
import { reportSections, SectionTabs } from './SectionTabs';
import { StaleDeviceBanner } from './StaleSyncBanners';
import { StockSection } from './stock/StockSection';

/** The section and the period are route parameters, so that Home's summary card can choose them. */
export function ReportsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Reports'>): ReactNode {
  const { t } = useTranslation();
  const mainNavigation = useMainNavigation();
  const today = useToday();
  const refreshControl = useSyncRefreshControl();
  const section = reportSections.find((name) => name === route.params?.section) ?? 'collections';
  const period = periodChoices.find((name) => name === route.params?.period) ?? 'week';
  const { control } = useForm({ defaultValues: getPeriodRange('month', today) });
  const customDates = useWatch({ control, name: ['from', 'to'] });
  const dateRange = period === 'custom' ? createDateRange(...customDates) : getPeriodRange(period, today);

  return (
    <Screen
      title={t('tabs.Reports')}
      action={{
        icon: 'microsoft-excel',
        label: t('exports.title'),
        onPress: () => mainNavigation.navigate('Exports'),
      }}
      refreshControl={refreshControl}
    >
      <SectionTabs value={section} onChange={(value) => navigation.setParams({ section: value })} />
      {section !== 'harvest' && (
        <PeriodPicker
          value={period}
          onChange={(value) => navigation.setParams({ period: value })}
          control={control}
        />
      )}
      <IncompleteDataBanner />
      <StaleDeviceBanner />
      {section === 'collections' && <CollectionsSection dateRange={dateRange} />}
      {section === 'stock' && <StockSection dateRange={dateRange} />}
      {section === 'harvest' && <HarvestSection />}
    </Screen>
  );
}
