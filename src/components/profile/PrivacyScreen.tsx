import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

const sections = [
  { name: 'location', icon: 'map-marker-outline' },
  { name: 'contact', icon: 'phone-outline' },
  { name: 'financial', icon: 'currency-inr' },
  { name: 'created', icon: 'note-edit-outline' },
  { name: 'usage', icon: 'history' },
  { name: 'access', icon: 'eye-outline' },
  { name: 'device', icon: 'cellphone' },
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      <Text color="text-muted">{t('privacy.introduction')}</Text>
      {sections.map(({ name, icon }) => (
        <Card key={name} className="gap-1">
          <View className="flex-row items-center gap-2">
            <Icon name={icon} color="accent" />
            <Text role="heading" variant="strong" className="flex-1">
              {t(`privacy.${name}.title`)}
            </Text>
          </View>
          <Text>{t(`privacy.${name}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
