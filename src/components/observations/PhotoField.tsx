import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../../domain/observation';
import { colors } from '../../theme';
import { ActionTile } from '../common/ActionTile';
import { FieldFrame } from '../common/form/FieldFrame';
import { FullScreenModal } from '../common/FullScreenModal';
import { useAdapters } from '../common/hooks/useAdapters';
import { CameraPage } from './CameraPage';
import { PhotoGallery, THUMBNAIL_CLASSES } from './PhotoGallery';
import type { PhotoImport } from './usePhotoImport';

interface PhotoFieldProps {
  photoIds: string[];
  photoImport: PhotoImport;
  onRemove: (photoId: string) => void;
}

export function PhotoField({
  photoIds,
  photoImport: { importImages, isImporting },
  onRemove,
}: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const { photoSource } = useAdapters();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length;
  const closeCamera = (): void => setIsCameraOpen(false);
  const pickFromGallery = (): Promise<void> => importImages(() => photoSource.pickImages(remainingCount));

  function openCamera(): void {
    Keyboard.dismiss();
    setIsCameraOpen(true);
  }

  return (
    <FieldFrame label={t('fields.photo_ids')} isOptional hint={t('photos.hint', { limit: MAX_PHOTO_COUNT })}>
      <View className="gap-2">
        {(photoIds.length > 0 || isImporting) && (
          <PhotoGallery photos={photoIds.map((photoId) => ({ photoId }))} onRemove={onRemove}>
            {isImporting && (
              <View className={`${THUMBNAIL_CLASSES} items-center justify-center bg-input-background`}>
                <ActivityIndicator aria-label={t('photos.preparing')} color={colors.accent} />
              </View>
            )}
          </PhotoGallery>
        )}
        {!isImporting && remainingCount > 0 && (
          <View className="flex-row gap-2">
            <ActionTile icon="camera-outline" label={t('photos.camera')} onPress={openCamera} />
            <ActionTile icon="image-multiple-outline" label={t('photos.gallery')} onPress={pickFromGallery} />
          </View>
        )}
      </View>
      {isCameraOpen && (
        <FullScreenModal onClose={closeCamera}>
          {/* The page stays open until the import ends: iOS cannot present the picker over a modal that is closing. */}
          <CameraPage
            isBusy={isImporting}
            onCapture={(takePicture) => importImages(async () => [await takePicture()]).then(closeCamera)}
            onPickFromGallery={() => pickFromGallery().then(closeCamera)}
            onClose={closeCamera}
          />
        </FullScreenModal>
      )}
    </FieldFrame>
  );
}
