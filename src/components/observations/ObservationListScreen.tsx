import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getBusinessDate } from '../../../domain/date';
import { type ObservationType, observationTypes, severities } from '../../../domain/observation';
import {
  listObservations,
  type ObservationListItem,
} from '../../database/repositories/observationRepository';
import { formatRelativeDate } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routeTypes';
import { FilterChips } from '../common/Chips';
import { EmptyState } from '../common/EmptyState';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useToday } from '../common/hooks/useToday';
import { IncompleteDataBanner } from '../common/IncompleteDataBanner';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../common/SectionHeader';
import { ObservationRow } from './ObservationRow';

function getItemDate({ observation }: ObservationListItem): string {
  return getBusinessDate(new Date(observation.observed_at));
}

export function ObservationListScreen({ navigation, route }: ScreenProps<'ObservationList'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const farmId = route.params?.farmId;
  const [type, setType] = useState<ObservationType>();
  const [minimumSeverity, setMinimumSeverity] = useState<number>();
  const filter = { farmId, type, minimumSeverity };
  const query = usePagedQuery(['observations', filter], (db, page) => listObservations(db, filter, page));

  const hasNoObservations = query.isEmpty && !type && !minimumSeverity;
  const addAction = {
    label: t('observations.add'),
    icon: 'camera-outline' as const,
    onPress: () => navigation.push('ObservationForm', { farmId }),
  };
  const typeOptions = [
    { value: undefined, label: t('common.all') },
    ...observationTypes.map((value) => ({ value, label: t(`observations.types.${value}`) })),
  ];
  const severityOptions = [
    { value: undefined, label: t('observations.anySeverity') },
    ...severities.slice(1).map((severity) => ({
      value: severity,
      label:
        severity === severities.at(-1)
          ? t('observations.severity', { severity })
          : t('observations.minimumSeverity', { severity }),
    })),
  ];

  function clearFilters(): void {
    setType(undefined);
    setMinimumSeverity(undefined);
  }

  return (
    <ListScreen
      title={t('observations.title')}
      toolbar={
        !hasNoObservations && (
          <View>
            <FilterChips options={typeOptions} value={type} onChange={setType} />
            <FilterChips<number | undefined>
              options={severityOptions}
              value={minimumSeverity}
              onChange={setMinimumSeverity}
            />
          </View>
        )
      }
      floatingAction={query.isEmpty ? undefined : addAction}
    >
      <PagedList
        query={query}
        getKey={({ observation }) => observation.id}
        header={<IncompleteDataBanner />}
        renderRow={(item, previousItem) => (
          <>
            {(!previousItem || getItemDate(previousItem) !== getItemDate(item)) && (
              <View className="pt-2">
                <SectionHeader title={formatRelativeDate(getItemDate(item), today)} />
              </View>
            )}
            <ObservationRow observation={item.observation} farmName={item.farmName ?? t('farms.unknown')} />
          </>
        )}
        emptyState={
          hasNoObservations ? (
            <EmptyState
              art="ladyBeetle"
              title={t('observations.empty.title')}
              message={t('observations.empty.message')}
              action={addAction}
            />
          ) : (
            <EmptyState
              art="magnifier"
              title={t('common.noResults.title')}
              message={t('observations.noMatch')}
              action={{ variant: 'outline', label: t('audit.clearFilters'), onPress: clearFilters }}
            />
          )
        }
      />
    </ListScreen>
  );
}
