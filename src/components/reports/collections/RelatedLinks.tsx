import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMainNavigation } from '../../../navigation/routeTypes';
import { ArtDisc } from '../../common/Art';
import { ListRow } from '../../common/ListRow';

/** Reports that do not follow the chosen period. */
export function RelatedLinks(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <View>
      <ListRow
        leading={<ArtDisc name="memo" />}
        title={t('reports.day.title')}
        subtitle={t('reports.day.linkCaption')}
        onPress={() => navigation.navigate('DaySummary')}
      />
    </View>
  );
}
