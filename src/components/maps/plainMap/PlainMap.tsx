import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapRendererProps } from '../../../device/mapAdapters';
import { mapColors } from '../mapStyles';
import { createProjector, isInViewport, type Size } from '../projection';
import { PlainMapShapes } from './PlainMapShapes';
import { ScaleBar } from './ScaleBar';
import { usePlainMapGestures } from './usePlainMapGestures';

/** The side of the box in which a marker's content is centred. */
const MARKER_BOX_SIZE = 160;

/** Draws a scene on a grid, with pan, zoom and a scale bar. It needs no network and no key. */
export function PlainMap(props: MapRendererProps & Size): ReactNode {
  const { t } = useTranslation();
  const { scene, width, height } = props;
  const { gesture, activeGesture } = usePlainMapGestures(props);
  const camera = activeGesture?.kind === 'camera' ? activeGesture.camera : props.camera;
  const viewport = { camera, width, height };
  const project = createProjector(viewport);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('maps.map')}
        collapsable={false}
        style={[StyleSheet.absoluteFill, { backgroundColor: mapColors.background }]}
      >
        <View pointerEvents="none" className="flex-1 overflow-hidden">
          <PlainMapShapes scene={scene} viewport={viewport} />
          <ScaleBar camera={camera} />
          {scene.markers.map(({ id, position, content }) => {
            const isDragged = activeGesture?.kind === 'marker' && activeGesture.marker.id === id;
            const center = project(isDragged ? activeGesture.position : position);
            if (!isInViewport(center, viewport, MARKER_BOX_SIZE / 2)) return null;
            const offset = { left: center.x - MARKER_BOX_SIZE / 2, top: center.y - MARKER_BOX_SIZE / 2 };
            return (
              <View key={id} style={[styles.markerBox, offset]}>
                {content}
              </View>
            );
          })}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
