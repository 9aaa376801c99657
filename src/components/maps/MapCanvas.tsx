import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GeoPoint } from '../../../domain/geometry';
import type { MapScene } from '../../device/mapAdapters';
import { useAdapters } from '../common/hooks/useAdapters';
import { Text } from '../common/Text';
import { MapButton, MapButtonGroup } from './MapButton';
import { PlainMap } from './plainMap/PlainMap';
import { zoomCamera } from './projection';
import type { MapViewport } from './useMapViewport';
import { useTileStatus } from './useTileStatus';

interface MapCanvasProps {
  scene: MapScene;
  viewport: MapViewport;
  isInteractive?: boolean;
  startsAsSatellite?: boolean;
  /** Shown when the tiles are unavailable or timed out. */
  fallbackNotice?: string;
  /** `MapButtonGroup`s, placed under the zoom buttons. */
  controls?: ReactNode;
  onPress?: (position: GeoPoint) => void;
  /** Called when one map replaces the other, which ends a marker's drag without an event. */
  onRendererChange?: () => void;
}

/** Fills its parent with `scene`: on the plain map at once, and on the tile map when its tiles have loaded. */
export function MapCanvas({
  scene,
  viewport,
  isInteractive = true,
  startsAsSatellite = false,
  fallbackNotice,
  controls,
  onPress,
  onRendererChange,
}: MapCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { TileMap } = useAdapters();
  const { status, markLoaded, retry } = useTileStatus();
  const [isSatellite, setIsSatellite] = useState(startsAsSatellite);
  const { camera, width, height, setCamera, onLayout } = viewport;
  const rendererProps = { scene, camera, isInteractive, onCameraChange: setCamera, onPress };
  const hasFallenBack = status === 'unavailable' || status === 'timedOut';
  const showsTiles = status === 'loaded';
  const reportRendererChange = useEffectEvent(() => onRendererChange?.());
  useEffect(() => reportRendererChange(), [showsTiles]);

  return (
    <View
      className="flex-1 overflow-hidden"
      style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}
      onLayout={onLayout}
    >
      {TileMap && !hasFallenBack && (
        <TileMap {...rendererProps} isSatellite={isSatellite} onTilesLoaded={markLoaded} />
      )}
      {!showsTiles && <PlainMap {...rendererProps} width={width} height={height} />}
      {isInteractive && (
        <>
          {/* The bottom offset clears the scale bar, and Google's logo, which must stay visible. */}
          <View pointerEvents="box-none" className="absolute bottom-10 left-3 right-20 items-start gap-2">
            {showsTiles && (
              <MapButtonGroup>
                <MapButton
                  icon={isSatellite ? 'map-outline' : 'satellite-variant'}
                  label={t(isSatellite ? 'maps.showRoads' : 'maps.showSatellite')}
                  onPress={() => setIsSatellite(!isSatellite)}
                />
              </MapButtonGroup>
            )}
            {status === 'timedOut' && (
              <MapButtonGroup>
                <MapButton icon="refresh" label={t('maps.reload')} onPress={retry} />
              </MapButtonGroup>
            )}
            {hasFallenBack && fallbackNotice ? (
              <View pointerEvents="none" className="rounded-xl bg-white px-2.5 py-px">
                <Text variant="caption" color="text-muted">
                  {fallbackNotice}
                </Text>
              </View>
            ) : null}
          </View>
          <View pointerEvents="box-none" className="absolute bottom-3 right-3 gap-2">
            <MapButtonGroup>
              <MapButton
                icon="plus"
                label={t('maps.zoomIn')}
                onPress={() => setCamera(zoomCamera(viewport, 1))}
              />
              <MapButton
                icon="minus"
                label={t('maps.zoomOut')}
                onPress={() => setCamera(zoomCamera(viewport, -1))}
              />
            </MapButtonGroup>
            {controls}
          </View>
        </>
      )}
    </View>
  );
}
