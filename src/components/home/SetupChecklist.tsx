import { ne } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Db } from '../../database/LocalDatabase';
import { getInitialPullPhase } from '../../database/pulledRows';
import { defineStoredValue } from '../../database/storedValues';
import { farmers } from '../../database/tables/farmers';
import { members } from '../../database/tables/organisationTables';
import { collectionPoints, commodities, gradeRates } from '../../database/tables/referenceTables';
import { warehouses } from '../../database/tables/stockTables';
import type { SyncedTable } from '../../database/tables/syncedTables';
import { useMainNavigation } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { useAction } from '../common/hooks/useAction';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useMemberSession } from '../common/hooks/useSession';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

const isChecklistHidden = defineStoredValue<boolean>('isSetupChecklistHidden');

interface SetupStep {
  name: 'rates' | 'point' | 'warehouse' | 'members' | 'farmers';
  isDone: boolean;
  route: 'CommodityForm' | 'RateList' | 'CollectionPointForm' | 'WarehouseForm' | 'MemberForm' | 'FarmerList';
}

async function hasRows(db: Db, table: SyncedTable, minimumCount = 1): Promise<boolean> {
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(ne(table.sync_state, 'rejected'))
    .limit(minimumCount);
  return rows.length === minimumCount;
}

async function listSetupSteps(db: Db): Promise<SetupStep[]> {
  if ((await getInitialPullPhase(db)) === 'required' || (await isChecklistHidden.get(db))) return [];
  return [
    {
      name: 'rates',
      isDone: await hasRows(db, gradeRates),
      route: (await hasRows(db, commodities)) ? 'RateList' : 'CommodityForm',
    },
    { name: 'point', isDone: await hasRows(db, collectionPoints), route: 'CollectionPointForm' },
    { name: 'warehouse', isDone: await hasRows(db, warehouses), route: 'WarehouseForm' },
    { name: 'members', isDone: await hasRows(db, members, 2), route: 'MemberForm' },
    { name: 'farmers', isDone: await hasRows(db, farmers), route: 'FarmerList' },
  ];
}

/** Leads a new organisation's admin to the first receipt. It disappears when every step is done. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const session = useMemberSession();
  const { data: steps } = useLocalQuery(['setupSteps'], listSetupSteps);
  const hiding = useAction(() => session.write(({ db }) => isChecklistHidden.set(db, true)));

  if (!steps || steps.every((step) => step.isDone)) return null;
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Card>
      <View className="mb-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="title">
            {t('setup.title')}
          </Text>
          <Text variant="secondary">{t('setup.progress', { done: doneCount, total: steps.length })}</Text>
        </View>
        <ProgressBar fraction={doneCount / steps.length} />
      </View>
      {steps.map(({ name, isDone, route }) => (
        <ListRow
          key={name}
          leading={
            <Icon
              name={isDone ? 'check-circle' : 'circle-outline'}
              size={28}
              color={isDone ? 'accent' : 'text-muted'}
            />
          }
          title={t(`setup.steps.${name}.title`)}
          subtitle={isDone ? t('common.done') : t(`setup.steps.${name}.description`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
      <Button variant="link" label={t('setup.hide')} onPress={hiding.run} className="-mb-3" />
    </Card>
  );
}
