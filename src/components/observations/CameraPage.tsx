import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Viewfinder } from '../../device/photoSource';
import { Button } from '../common/Button';
import { CameraPermissionGate } from '../common/CameraPermissionGate';
import { useAdapters } from '../common/hooks/useAdapters';
import { ListScreen } from '../common/ListScreen';

interface CameraPageProps {
  isBusy: boolean;
  onCapture: (takePicture: Viewfinder['takePicture']) => void;
  onPickFromGallery: () => void;
  onClose: () => void;
}

/** The in-app camera. Without it, the page leads to the gallery. */
export function CameraPage({ isBusy, onCapture, onPickFromGallery, onClose }: CameraPageProps): ReactNode {
  const { t } = useTranslation();
  const { photoSource } = useAdapters();
  const viewfinderRef = useRef<Viewfinder>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const markReady = useCallback(() => setStatus('ready'), []);

  return (
    <ListScreen title={t('photos.camera')} onBack={onClose}>
      <CameraPermissionGate
        explanation={t('photos.cameraExplanation')}
        hasFailed={status === 'failed'}
        alternative={
          <Button
            variant="outline"
            icon="image-multiple-outline"
            label={t('photos.chooseFromGallery')}
            onPress={onPickFromGallery}
            isBusy={isBusy}
          />
        }
      >
        <View className="flex-1 bg-tab-bar-background">
          <photoSource.Viewfinder
            ref={viewfinderRef}
            onReady={markReady}
            onError={() => setStatus('failed')}
          />
        </View>
        <View className="px-5 py-3">
          <Button
            icon="camera-outline"
            label={t('photos.take')}
            onPress={() => viewfinderRef.current && onCapture(viewfinderRef.current.takePicture)}
            isDisabled={status !== 'ready'}
            isBusy={isBusy}
          />
        </View>
      </CameraPermissionGate>
    </ListScreen>
  );
}
