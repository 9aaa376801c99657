import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listTripSources } from '../../../database/repositories/traceQueries';
import type { TripDetails } from '../../../database/repositories/tripQueries';
import { ALL_ROWS } from '../../../database/sqlHelpers';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { Card } from '../../common/Card';
import { DetailRow } from '../../common/DetailRow';
import { DocumentActions } from '../../common/DocumentActions';
import { useMemberSession, useProfile } from '../../common/hooks/useSession';
import { Screen } from '../../common/Screen';
import { Text } from '../../common/Text';
import { TripQueryScreen } from '../TripQueryScreen';
import { getChallanContent } from './getChallanContent';
import { renderChallanHtml } from './renderChallanHtml';

function ChallanPage(details: TripDetails): ReactNode {
  const { t } = useTranslation();
  const { database } = useMemberSession();
  const content = getChallanContent(details, useProfile().organisation);
  const renderHtml = async (): Promise<string> =>
    renderChallanHtml(content, await database.read((db) => listTripSources(db, details.trip, ALL_ROWS)));

  return (
    <Screen
      title={t('trips.challan.title')}
      footer={<DocumentActions title={content.number} renderHtml={renderHtml} />}
    >
      {content.notice && <Banner tone="warning" message={content.notice} />}
      <Card className="gap-3">
        <View>
          <Text variant="title">{content.organisationName}</Text>
          <Text variant="secondary">{content.organisationAddress}</Text>
          <Text variant="strong">{content.number}</Text>
        </View>
        <View className="gap-2">
          {content.parties.map(({ label, name, details: partyDetails }) => (
            <View key={label} accessible className="rounded-xl border border-border-strong p-3">
              <Text variant="secondary">{label}</Text>
              <Text variant="strong">{name}</Text>
              {partyDetails ? <Text variant="secondary">{partyDetails}</Text> : null}
            </View>
          ))}
        </View>
        {[content.details, content.lines].map((lines, index) => (
          <View key={index} className="border-b border-border pb-3">
            {lines.map((line) => (
              <DetailRow key={line.label} {...line} />
            ))}
          </View>
        ))}
        <View className="flex-row flex-wrap items-center justify-between">
          <Text variant="title">{content.total.label}</Text>
          <Text variant="figure" className="grow text-right">
            {content.total.value}
          </Text>
        </View>
      </Card>
      <Text variant="secondary">{t('trips.challan.printedExtras')}</Text>
    </Screen>
  );
}

export function TripChallanScreen({ route }: ScreenProps<'TripChallan'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TripQueryScreen title={t('trips.challan.title')} tripId={route.params.tripId}>
      {(details) => <ChallanPage {...details} />}
    </TripQueryScreen>
  );
}
