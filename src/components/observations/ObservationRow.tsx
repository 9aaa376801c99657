import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Observation } from '../../database/tables/farmTables';
import { formatDateTime, formatTime, joinDetails } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { useToday } from '../common/hooks/useToday';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { observationArt } from './observationArt';
import { SeverityBadge } from './SeverityBadge';

interface ObservationRowProps {
  observation: Observation;
  farmName?: string;
  /** For a list without date headings. */
  showsDate?: boolean;
}

export function ObservationRow({ observation, farmName, showsDate }: ObservationRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  const { id, type, note, observed_at, photo_ids, lat } = observation;
  return (
    <ListRow
      leading={<ArtDisc name={observationArt[type]} />}
      title={joinDetails(t(`observations.types.${type}`), farmName)}
      excerpt={note}
      subtitle={joinDetails(
        showsDate ? formatDateTime(observed_at, today) : formatTime(observed_at),
        photo_ids.length > 0 && t('photos.photoCount', { count: photo_ids.length }),
        lat === null && t('location.none'),
      )}
      trailing={
        <>
          <SeverityBadge severity={observation.severity} />
          <SyncBadge state={observation.sync_state} />
        </>
      }
      onPress={() => navigation.push('ObservationDetail', { observationId: id })}
    />
  );
}
