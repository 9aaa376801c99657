import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';

const sections = [
  {
    name: 'buying',
    entries: [
      { route: 'CommodityList', art: 'wheat', textKey: 'settings.commodities' },
      { route: 'RateList', art: 'priceTag', textKey: 'settings.rates' },
      { route: 'DeductionList', art: 'droplet', textKey: 'deductions' },
      { route: 'CollectionPointList', art: 'pushpin', textKey: 'settings.points' },
    ],
  },
  {
    name: 'selling',
    entries: [
      { route: 'WarehouseSettingsList', art: 'warehouse', textKey: 'settings.warehouses' },
      { route: 'VehicleList', art: 'truck', textKey: 'settings.vehicles' },
      { route: 'BuyerList', art: 'shop', textKey: 'settings.buyers' },
    ],
  },
  {
    name: 'administration',
    entries: [
      { route: 'OrganisationForm', art: 'office', textKey: 'settings.organisation' },
      { route: 'Review', art: 'flag', textKey: 'review' },
      { route: 'AuditLog', art: 'scroll', textKey: 'audit' },
    ],
  },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      {sections.map(({ name, entries }) => (
        <View key={name}>
          <SectionHeader title={t(`settings.sections.${name}`)} />
          {entries.map(({ route, art, textKey }) => (
            <ListRow
              key={route}
              leading={<ArtDisc name={art} />}
              title={t(`${textKey}.title`)}
              subtitle={t(`${textKey}.description`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </View>
      ))}
    </Screen>
  );
}
