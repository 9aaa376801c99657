import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../common/Icon';
import type { IconButtonProps } from '../common/IconButton';

export const mapControlShadow = { boxShadow: '0 2px 6px rgba(17, 20, 24, 0.22)' };

export function MapButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: IconButtonProps & { isDisabled?: boolean }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="h-touch w-touch items-center justify-center rounded-full active:bg-border-strong"
    >
      <Icon name={icon} size={24} color={isDisabled ? 'border-strong' : 'text'} />
    </Pressable>
  );
}

/** A white pill that floats over the map and holds a column of `MapButton`s. */
export function MapButtonGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="rounded-full bg-white" style={mapControlShadow}>
      {children}
    </View>
  );
}
