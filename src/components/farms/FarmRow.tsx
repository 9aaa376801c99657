import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FarmListItem } from '../../database/repositories/farmRepository';
import { joinDetails } from '../../i18n/format';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { Text } from '../common/Text';
import { BoundaryThumbnail } from '../maps/BoundaryThumbnail';
import { formatAcres, formatHectares } from '../maps/formatArea';

interface FarmRowProps extends FarmListItem {
  /** In one farmer's list, the survey number takes the place of the name and village. */
  hidesFarmer?: boolean;
  onPress: () => void;
}

export function FarmRow({ farm, farmerName, village, hidesFarmer, onPress }: FarmRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<BoundaryThumbnail points={farm.boundary} size={48} />}
      title={farm.name}
      subtitle={
        hidesFarmer
          ? joinDetails(farm.survey_no && t('farms.survey', { number: farm.survey_no }))
          : joinDetails(farmerName, village)
      }
      trailing={
        <>
          <Text variant="strong">{formatHectares(farm.area_ha)}</Text>
          {farm.sync_state === 'synced' ? (
            <Text variant="secondary">{formatAcres(farm.area_ha)}</Text>
          ) : (
            <SyncBadge state={farm.sync_state} />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
