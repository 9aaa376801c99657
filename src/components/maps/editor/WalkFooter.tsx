import { type Dispatch, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calculateAreaHa, MIN_BOUNDARY_POINT_COUNT } from '../../../../domain/boundary';
import type { GeoPoint } from '../../../../domain/geometry';
import { calculateTrackLengthM, isAccurateFix, MAX_TRACK_FIX_COUNT } from '../../../../domain/gpsTrack';
import { Button } from '../../common/Button';
import type { CurrentPosition } from '../../common/hooks/useCurrentPosition';
import { formatDistance } from '../formatDistance';
import { LocationPermissionButton } from '../LocationControls';
import { MapFooter } from '../MapModal';
import { StatusLine, type StatusLineProps } from '../StatusLine';
import { AreaSummary } from './AreaSummary';
import { type EditorAction, isRecording, type Walk } from './editorState';

interface WalkFooterProps {
  walk: Walk | null;
  /** The walk's fixes without outliers. */
  track: GeoPoint[];
  position: CurrentPosition;
  dispatch: Dispatch<EditorAction>;
  onFinish: () => void;
}

export function WalkFooter({ walk, track, position, dispatch, onFinish }: WalkFooterProps): ReactNode {
  const { t } = useTranslation();
  const canFinish = track.length >= MIN_BOUNDARY_POINT_COUNT;
  const areaHa = useMemo(() => (canFinish ? calculateAreaHa(track) : undefined), [canFinish, track]);
  const canRecord = position.status === 'found' || position.status === 'searching';
  const resumeWalk = (): void => dispatch({ type: 'walkResumed' });

  function getStatus(): StatusLineProps {
    if (position.status === 'requestable' || position.status === 'blocked') {
      return {
        tone: 'warning',
        message: t('maps.walk.needsLocation'),
        action: <LocationPermissionButton position={position} />,
      };
    }
    if (position.status !== 'found')
      return { tone: 'warning', message: t(`maps.location.${position.status}`) };
    if (!isAccurateFix(position.fix)) return { tone: 'warning', message: t('maps.walk.weakSignal') };
    if (!walk) return { message: t('maps.walk.startHint') };
    if (walk.fixes.length >= MAX_TRACK_FIX_COUNT) return { tone: 'warning', message: t('maps.walk.full') };
    const distance = formatDistance(calculateTrackLengthM(track));
    return { message: t(isRecording(walk) ? 'maps.walk.recording' : 'maps.walk.paused', { distance }) };
  }

  return (
    <MapFooter>
      <AreaSummary label={t('maps.walk.area')} areaHa={areaHa} fix={position.fix} />
      <StatusLine {...getStatus()} />
      {walk ? (
        <View className="flex-row gap-2">
          {isRecording(walk) ? (
            <Button
              variant="outline"
              icon="pause"
              label={t('maps.walk.pause')}
              onPress={() => dispatch({ type: 'walkPaused' })}
              className="flex-1"
            />
          ) : (
            <Button
              variant="outline"
              icon="play"
              label={t('maps.walk.resume')}
              isDisabled={!canRecord}
              onPress={resumeWalk}
              className="flex-1"
            />
          )}
          <Button
            label={t('maps.walk.finish')}
            isDisabled={!canFinish}
            onPress={onFinish}
            className="flex-1"
          />
        </View>
      ) : (
        <Button
          variant="accent"
          icon="walk"
          label={t('maps.walk.start')}
          isDisabled={!canRecord}
          onPress={resumeWalk}
        />
      )}
    </MapFooter>
  );
}
