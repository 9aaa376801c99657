import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { artImages } from './artImages.generated';

export type ArtName = keyof typeof artImages;

interface ArtProps {
  name: ArtName;
  size: number;
}

export function Art({ name, size }: ArtProps): ReactNode {
  return (
    <Image aria-hidden source={artImages[name]} fadeDuration={0} style={{ width: size, height: size }} />
  );
}

const discClasses = {
  row: 'bg-art-background',
  tile: 'border-4 border-tile-icon-border bg-tile-icon-background',
  state: 'bg-success-background',
};

interface ArtDiscProps {
  name: ArtName;
  size?: number;
  variant?: keyof typeof discClasses;
}

export function ArtDisc({ name, size = 48, variant = 'row' }: ArtDiscProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${discClasses[variant]}`}
      style={{ width: size, height: size }}
    >
      <Art name={name} size={Math.round(size * 0.6)} />
    </View>
  );
}
