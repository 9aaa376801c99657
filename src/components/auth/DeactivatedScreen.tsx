import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ALL_ROWS } from '../../database/sqlHelpers';
import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { useAction } from '../common/hooks/useAction';
import { useAdapters } from '../common/hooks/useAdapters';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { useMemberSession, useProfile, useSessionManager } from '../common/hooks/useSession';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { listDescribedItems } from '../sync/listDescribedItems';
import { UnsyncedItemRow } from '../sync/UnsyncedItemRow';
import { renderUnsyncedRecordsHtml } from './renderUnsyncedRecordsHtml';

/** Shows a deactivated member the records that never reached the server, before they sign out. */
export function DeactivatedScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { documents } = useAdapters();
  const { database } = useMemberSession();
  const sessionManager = useSessionManager();
  const query = usePagedQuery(['unsyncedItems'], listDescribedItems);

  const signOut = useAction(() => sessionManager.signOut());
  const sharing = useAction(async () => {
    const items = await database.read((db) => listDescribedItems(db, ALL_ROWS));
    await documents.shareHtmlAsPdf(
      renderUnsyncedRecordsHtml(profile, items),
      t('auth.deactivated.listTitle'),
    );
  });

  return (
    <ListScreen
      footer={
        <>
          <Button
            icon="share-variant-outline"
            label={t('auth.deactivated.share')}
            onPress={sharing.run}
            isBusy={sharing.isRunning}
          />
          <Button
            variant="outline"
            label={t('profile.signOut')}
            onPress={signOut.run}
            isBusy={signOut.isRunning}
          />
        </>
      }
    >
      <PagedList
        query={query}
        getKey={({ item }) => item.id}
        renderRow={(describedItem) => <UnsyncedItemRow {...describedItem} showsDetails />}
        emptyState={null}
        header={
          <>
            <View className="items-center gap-2 pt-6">
              <ArtDisc name="lock" size={96} variant="state" />
              <Text role="heading" variant="figure" className="text-center">
                {t('auth.deactivated.title')}
              </Text>
              <Text color="text-muted" className="text-center">
                {t('auth.deactivated.message')}
              </Text>
            </View>
            <SectionHeader title={t('auth.deactivated.listTitle')} />
          </>
        }
      />
    </ListScreen>
  );
}
