import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';
import { TrailingLayout } from './TrailingLayout';

const defaultIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, trailing, onPress }: BannerProps): ReactNode {
  const { color, backgroundClass } = tones[tone];
  const className = `min-h-touch flex-row items-center gap-3 rounded-2xl px-3.5 py-2 ${backgroundClass}`;
  const content = (
    <>
      <Icon name={icon ?? defaultIcons[tone]} color={color} />
      <TrailingLayout trailing={trailing}>
        {title ? (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'secondary' : 'label'} color={color}>
            {message}
          </Text>
        ) : null}
      </TrailingLayout>
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" className={className}>
        {content}
      </View>
    );
  }
  return (
    <Pressable role="button" className={`${className} active:opacity-70`} onPress={onPress}>
      {content}
      <Icon name="chevron-right" color={color} />
    </Pressable>
  );
}
