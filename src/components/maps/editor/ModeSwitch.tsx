import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../../common/Icon';
import { Text } from '../../common/Text';
import { mapControlShadow } from '../MapButton';

export type EditorMode = 'tap' | 'walk';

const modes: { mode: EditorMode; icon: IconName }[] = [
  { mode: 'tap', icon: 'gesture-tap' },
  { mode: 'walk', icon: 'walk' },
];

export function ModeSwitch({
  value,
  onChange,
}: {
  value: EditorMode;
  onChange: (mode: EditorMode) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      className="absolute left-4 right-4 top-3 flex-row rounded-full bg-white"
      style={mapControlShadow}
    >
      {modes.map(({ mode, icon }) => {
        const isSelected = mode === value;
        const color = isSelected ? 'white' : 'text';
        return (
          <Pressable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            className="min-h-touch flex-1 p-1 active:opacity-70"
          >
            <View
              className={`grow flex-row items-center justify-center gap-1 rounded-full px-2 ${isSelected ? 'bg-button-background' : 'bg-white'}`}
            >
              <Icon name={icon} size={20} color={color} />
              <Text variant="label" color={color} className="shrink">
                {t(`maps.editor.modes.${mode}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
