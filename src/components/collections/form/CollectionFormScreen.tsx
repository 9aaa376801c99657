import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ScreenProps, useMainNavigation } from '../../../navigation/routeTypes';
import { EmptyState } from '../../common/EmptyState';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useMemberSession, usePermission } from '../../common/hooks/useSession';
import { useSyncAction } from '../../common/hooks/useSyncAction';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { CollectionEntry } from './CollectionEntry';
import { type CollectionFormData, loadCollectionFormData } from './loadCollectionFormData';

/** Explains what has to exist before the first collection, and leads the admin to it. */
function MissingSetupState({ data }: { data: CollectionFormData }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canManageSettings = usePermission('manageSettings');
  const syncAction = useSyncAction();

  if (!data.isReady) {
    return (
      <EmptyState
        art="antenna"
        title={t('collections.notReady.title')}
        message={t('collections.notReady.message')}
        action={syncAction}
      />
    );
  }
  const { art, textKey, route } =
    data.commodities.length === 0
      ? ({ art: 'wheat', textKey: 'settings.commodities', route: 'CommodityForm' } as const)
      : ({ art: 'pushpin', textKey: 'settings.points', route: 'CollectionPointForm' } as const);
  return (
    <EmptyState
      art={art}
      title={t(`${textKey}.emptyTitle`)}
      message={canManageSettings ? t(`${textKey}.emptyMessage`) : t('collections.askAdminToSetUp')}
      action={
        canManageSettings
          ? { label: t(`${textKey}.add`), icon: 'plus', onPress: () => navigation.navigate(route) }
          : syncAction
      }
    />
  );
}

export function CollectionFormScreen({ route }: ScreenProps<'CollectionForm'>): ReactNode {
  const { t } = useTranslation();
  const { createUuid } = useMemberSession();
  const [collectionId] = useState(createUuid);
  // The id in the key makes each opening read the draft anew.
  const query = useLocalQuery(['collectionFormData', collectionId], loadCollectionFormData);

  return (
    <QueryScreen title={t('collections.new')} skeleton="form" query={query}>
      {(data) =>
        data.isReady && data.commodities.length > 0 && data.points.length > 0 ? (
          <CollectionEntry data={data} collectionId={collectionId} farmerId={route.params?.farmerId} />
        ) : (
          <Screen title={t('collections.new')}>
            <MissingSetupState data={data} />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
