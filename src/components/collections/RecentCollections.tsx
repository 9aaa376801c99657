import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listCollections } from '../../database/repositories/collectionQueries';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useToday } from '../common/hooks/useToday';
import { SectionHeader } from '../common/SectionHeader';
import { CollectionRow } from './CollectionRow';

const FIRST_ROWS = { offset: 0, limit: 3 };

/** An agent's latest receipts of today, on Home. */
export function RecentCollections({ agentId }: { agentId: string }): ReactNode {
  const { t } = useTranslation();

  const filter = { agentId, businessDate: useToday() };
  const { data: items } = useLocalQuery(['recentCollections', filter], (db) =>
    listCollections(db, filter, FIRST_ROWS),
  );
  if (!items?.length) return null;

  return (
    <View>
      <SectionHeader title={t('collections.recent')} />
      {items.map((item) => (
        <CollectionRow key={item.collection.id} {...item} />
      ))}
    </View>
  );
}
