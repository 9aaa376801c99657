import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { getVoidError } from '../../../../domain/collection';
import { hasPermission } from '../../../../domain/permissions';
import { findReceipt, type Receipt } from '../../../database/repositories/collectionQueries';
import { type ScreenProps, useMainNavigation } from '../../../navigation/routeTypes';
import { HistoryButton } from '../../audit/HistoryButton';
import { Button } from '../../common/Button';
import { getCommodityArt } from '../../common/commodityArt';
import { DetailRow } from '../../common/DetailRow';
import { useAdapters } from '../../common/hooks/useAdapters';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useProfile } from '../../common/hooks/useSession';
import { LocationStamp } from '../../common/LocationStamp';
import { QueryScreen } from '../../common/QueryScreen';
import { Screen } from '../../common/Screen';
import { SharePrintButtons } from '../../common/SharePrintButtons';
import { ProduceTraceSection } from '../../stock/ProduceTraceSection';
import { getReceiptContent } from './getReceiptContent';
import { ReceiptCard } from './ReceiptCard';
import { ReceiptStatusBanners } from './ReceiptStatusBanners';
import { renderReceiptHtml } from './renderReceiptHtml';

/** In a lower window the total is out of view, so the footer repeats it for the agent to read out. */
const MIN_HEIGHT_FOR_WHOLE_RECEIPT = 800;

function ReceiptPage({ receipt, isNewlyIssued }: { receipt: Receipt; isNewlyIssued: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { documents } = useAdapters();
  const { member, organisation } = useProfile();
  const { height, fontScale } = useWindowDimensions();
  const imageRef = useRef<View>(null);
  const { collection } = receipt;
  const content = getReceiptContent(receipt, organisation);
  const canVoid = collection.sync_state !== 'rejected' && getVoidError(collection, member) === null;

  async function shareImage(): Promise<void> {
    if (imageRef.current) await documents.shareViewAsImage(imageRef.current, content.receiptNumber);
  }

  return (
    <Screen
      title={t('collections.receipt.title')}
      footer={
        isNewlyIssued && (
          <>
            {height / fontScale < MIN_HEIGHT_FOR_WHOLE_RECEIPT && collection.status !== 'void' && (
              <DetailRow label={content.total.label} value={content.total.value} />
            )}
            <Button
              label={t('collections.receipt.nextFarmer')}
              onPress={() => navigation.replace('CollectionForm')}
            />
          </>
        )
      }
    >
      <ReceiptStatusBanners receipt={receipt} />
      {/* Android can capture only a view that is not collapsed, and a transparent one turns black when shared. */}
      <View ref={imageRef} collapsable={false} className="-m-2 bg-white p-2">
        <ReceiptCard content={content} art={getCommodityArt(receipt.commodityIcon)} />
      </View>
      <SharePrintButtons
        onShare={shareImage}
        onPrint={async () => documents.printHtml(await renderReceiptHtml(content))}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <LocationStamp lat={collection.lat} lng={collection.lng} />
        {canVoid && (
          <Button
            variant="dangerLink"
            label={t('collections.void.title')}
            onPress={() => navigation.navigate('VoidCollection', { collectionId: collection.id })}
          />
        )}
      </View>
      {hasPermission(member, 'readStock') && <ProduceTraceSection collection={collection} />}
      <HistoryButton rowId={collection.id} />
    </Screen>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation();
  const { collectionId, isNewlyIssued = false } = route.params;
  const query = useLocalQuery(['receipt', collectionId], (db) => findReceipt(db, collectionId));
  return (
    <QueryScreen title={t('collections.receipt.title')} skeleton="detail" query={query}>
      {(receipt) => <ReceiptPage receipt={receipt} isNewlyIssued={isNewlyIssued} />}
    </QueryScreen>
  );
}
