import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { GeoPoint } from '../../../domain/geometry';
import { colors } from '../../theme';
import { mapColors, shapeStyles } from './mapStyles';
import { createProjector, createSvgPath, createUniformInsets, fitCamera } from './projection';

/** More points than this add no visible detail. */
const MAX_DRAWN_POINT_COUNT = 100;
const MAX_ZOOM = 24;

function createThumbnailPath(points: readonly GeoPoint[], size: number): string {
  const stride = Math.ceil(points.length / MAX_DRAWN_POINT_COUNT);
  const drawnPoints = points.filter((_, index) => index % stride === 0);
  const bounds = { width: size, height: size };
  const camera = fitCamera(drawnPoints, bounds, createUniformInsets(size / 6), MAX_ZOOM);
  return `${createSvgPath(drawnPoints.map(createProjector({ ...bounds, camera })))}Z`;
}

/** The outline of a boundary in a square of side `size`. */
export function BoundaryThumbnail({
  points,
  size,
}: {
  points: readonly GeoPoint[];
  size: number;
}): ReactNode {
  const { strokeColor, fillColor } = shapeStyles.farm;
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: mapColors.background }}
    >
      {points.length > 0 && (
        <Svg width={size} height={size}>
          <Path
            d={createThumbnailPath(points, size)}
            stroke={colors[strokeColor]}
            strokeWidth={1.75}
            strokeLinejoin="round"
            fill={fillColor}
          />
        </Svg>
      )}
    </View>
  );
}
