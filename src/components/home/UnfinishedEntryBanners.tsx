import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { observationDraft } from '../../database/repositories/observationDraft';
import { listStoredKeys } from '../../database/storedValues';
import { useMainNavigation } from '../../navigation/routeTypes';
import { collectionDraft } from '../collections/form/collectionFormSchema';
import { Banner } from '../common/Banner';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePermission } from '../common/hooks/useSession';
import { parseFarmDraftKey } from '../farms/farmDraft';

/** Leads back to the forms, and the boundary walk, that were open when the app last ended. */
export function UnfinishedEntryBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const canCollect = usePermission('recordCollections');
  const canManageFarms = usePermission('manageFarms');
  const { data: keys, refetch } = useLocalQuery(['storedKeys'], listStoredKeys);
  // Drafts are written silently, so no invalidation reports them.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function renderBanner(kind: 'collection' | 'observation' | 'farm', openForm: () => void): ReactNode {
    return <Banner tone="info" icon="history" message={t(`home.unfinished.${kind}`)} onPress={openForm} />;
  }

  const farmParams = keys?.map(parseFarmDraftKey).find(Boolean);
  return (
    <>
      {canCollect &&
        keys?.includes(collectionDraft.key) &&
        renderBanner('collection', () => navigation.navigate('CollectionForm'))}
      {canManageFarms &&
        keys?.includes(observationDraft.key) &&
        renderBanner('observation', () => navigation.navigate('ObservationForm'))}
      {canManageFarms &&
        farmParams &&
        renderBanner('farm', () => navigation.navigate('FarmForm', farmParams))}
    </>
  );
}
