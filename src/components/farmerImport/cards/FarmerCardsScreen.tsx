import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findRow } from '../../../database/rows';
import { farmers } from '../../../database/tables/farmers';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { Text } from '../../common/Text';
import { CardActions } from './CardActions';
import { FarmerQrCard } from './FarmerQrCard';
import { VillageCardsPage } from './VillageCardsPage';
import { VillageListPage } from './VillageListPage';

function SingleCardPage({ farmerId }: { farmerId: string }): ReactNode {
  const { t } = useTranslation();
  const title = t('farmerCards.singleTitle');
  const query = useLocalQuery(['farmerCard', farmerId], (db) => findRow(db, farmers, farmerId));
  return (
    <QueryScreen title={title} skeleton="detail" query={query}>
      {(farmer) =>
        farmer.sync_state === 'rejected' ? (
          <Screen title={title}>
            <Banner
              tone="danger"
              title={t('sync.states.rejected')}
              message={t('farmerCards.rejectedMessage')}
            />
          </Screen>
        ) : (
          <Screen title={title} footer={<CardActions farmers={[farmer]} title={farmer.name} />}>
            {farmer.sync_state === 'pending' && (
              <Banner tone="warning" message={t('farmerCards.pendingMessage')} />
            )}
            <FarmerQrCard farmer={farmer} />
            <Text variant="secondary" className="text-center">
              {t('farmerCards.privacyHint')}
            </Text>
          </Screen>
        )
      }
    </QueryScreen>
  );
}

export function FarmerCardsScreen({ route }: ScreenProps<'FarmerCards'>): ReactNode {
  const { farmerId, village } = route.params ?? {};
  if (farmerId) return <SingleCardPage farmerId={farmerId} />;
  return village ? <VillageCardsPage village={village} /> : <VillageListPage />;
}
