import { Fragment, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { MapScene, ShapeStyle } from '../../../device/mapAdapters';
import { colors } from '../../../theme';
import { mapColors } from '../mapStyles';
import {
  createProjector,
  createSvgPath,
  getMetresPerPoint,
  getWorldOrigin,
  type ScreenPoint,
  type Viewport,
} from '../projection';

const GRID_SPACING = 32;

/** The grid moves and scales with the content, which shows a pan or zoom even where nothing is drawn. */
function createGridPath(viewport: Viewport): string {
  const { width, height, camera } = viewport;
  const spacing = GRID_SPACING * 2 ** (camera.zoom % 1);
  const origin = getWorldOrigin(viewport);
  const getLineOffsets = (start: number, length: number): string[] =>
    Array.from({ length: Math.ceil(length / spacing) }, (_, index) =>
      ((Math.ceil(start / spacing) + index) * spacing - start).toFixed(1),
    );
  return [
    ...getLineOffsets(origin.x, width).map((x) => `M${x} 0V${height}`),
    ...getLineOffsets(origin.y, height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

function createCirclePath({ x, y }: ScreenPoint, radius: number): string {
  const createArc = (offsetX: number): string =>
    `a${radius.toFixed(1)} ${radius.toFixed(1)} 0 1 0 ${offsetX.toFixed(1)} 0`;
  return `${createSvgPath([{ x: x - radius, y }])}${createArc(2 * radius)}${createArc(-2 * radius)}Z`;
}

/** Draws the shapes of each style together, so that hundreds of farms cost a few native views. */
function renderByStyle<Shape extends { style: ShapeStyle }>(
  shapes: Shape[],
  createPath: (shape: Shape) => string,
): ReactNode {
  const paths = new Map<ShapeStyle, string>();
  for (const shape of shapes) paths.set(shape.style, (paths.get(shape.style) ?? '') + createPath(shape));
  return [...paths].map(([{ strokeColor, strokeWidth, fillColor }, path], index) => (
    // The fill is on top, so that overlapping dots merge into one outlined cluster.
    <Fragment key={index}>
      <Path
        d={path}
        stroke={colors[strokeColor]}
        strokeWidth={strokeWidth}
        strokeLinejoin="round"
        fill="none"
      />
      <Path d={path} fill={fillColor} />
    </Fragment>
  ));
}

export function PlainMapShapes({ scene, viewport }: { scene: MapScene; viewport: Viewport }): ReactNode {
  const project = createProjector(viewport);
  const metresPerPoint = getMetresPerPoint(viewport.camera);
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Path d={createGridPath(viewport)} stroke={mapColors.grid} strokeWidth={1} fill="none" />
      {renderByStyle(scene.polygons, ({ points }) => `${createSvgPath(points.map(project))}Z`)}
      {scene.polylines.map(({ id, points, color, width, isDashed }) => (
        <Path
          key={id}
          d={createSvgPath(points.map(project))}
          stroke={colors[color]}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={isDashed ? [2, 8] : undefined}
          fill="none"
        />
      ))}
      {renderByStyle(scene.circles, ({ center, radiusM }) =>
        createCirclePath(project(center), radiusM / metresPerPoint),
      )}
    </Svg>
  );
}
