import { t } from 'i18next';

import type { HomeTile } from '../home/homeTile';

export const settingsTile: HomeTile = {
  titleKey: 'settings.title',
  art: 'gear',
  permission: 'manageSettings',
  open: (navigation) => navigation.navigate('Settings'),
  loadCaption: async () => t('settings.tileCaption'),
};
