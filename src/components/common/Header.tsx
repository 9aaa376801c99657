import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  action?: IconButtonProps;
}

export function Header({ title, onBack, action }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <View className="h-touch w-touch">
        {onBack && <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />}
      </View>
      <Text role="heading" variant="title" numberOfLines={2} className="flex-1 text-center">
        {title}
      </Text>
      <View className="h-touch w-touch">{action && <IconButton {...action} />}</View>
    </View>
  );
}
