import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../common/Button';
import { useConfirmation } from '../common/ConfirmationProvider';
import { FullScreenModal } from '../common/FullScreenModal';
import { IconButton } from '../common/IconButton';
import { ListScreen } from '../common/ListScreen';
import { Photo, type PhotoReference } from './Photo';
import { ZoomableView } from './ZoomableView';

export const THUMBNAIL_CLASSES = 'aspect-square w-[31.5%] overflow-hidden rounded-2xl';

/** Rendered inside the viewer's modal, so that its dialog shows over the photo. */
function RemovePhotoButton({ onConfirm }: { onConfirm: () => void }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photos.removeTitle'),
      confirmLabel: t('photos.remove'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button
      variant="dangerLink"
      icon="trash-can-outline"
      label={t('photos.remove')}
      onPress={confirmRemoval}
    />
  );
}

interface PhotoGalleryProps {
  photos: PhotoReference[];
  /** Offered in the viewer when present. */
  onRemove?: (photoId: string) => void;
  /** Further cells of the grid. */
  children?: ReactNode;
}

/** A grid of thumbnails, each of which opens a full-screen viewer. */
export function PhotoGallery({ photos, onRemove, children }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState(-1);
  const openPhoto = photos[openIndex];
  const closeViewer = (): void => setOpenIndex(-1);
  const getLabel = (index: number): string =>
    t('photos.position', { number: index + 1, total: photos.length });
  const moveBy = (step: number): void => setOpenIndex((openIndex + step + photos.length) % photos.length);

  function removePhoto(photoId: string): void {
    closeViewer();
    onRemove?.(photoId);
  }

  return (
    <View className="flex-row flex-wrap gap-[7px]">
      {photos.map((photo, index) => (
        <View key={photo.photoId} className={THUMBNAIL_CLASSES}>
          <Photo {...photo} label={getLabel(index)} fit="cover" onPress={() => setOpenIndex(index)} />
        </View>
      ))}
      {children}
      {openPhoto && (
        <FullScreenModal onClose={closeViewer}>
          <ListScreen title={getLabel(openIndex)} onBack={closeViewer}>
            <View className="flex-1 bg-tab-bar-background">
              <ZoomableView key={openPhoto.photoId}>
                <Photo {...openPhoto} label={getLabel(openIndex)} fit="contain" />
              </ZoomableView>
            </View>
            <View className="flex-row items-center px-5 py-3">
              {photos.length > 1 && (
                <IconButton icon="arrow-left" label={t('photos.previous')} onPress={() => moveBy(-1)} />
              )}
              <View className="flex-1">
                {onRemove && <RemovePhotoButton onConfirm={() => removePhoto(openPhoto.photoId)} />}
              </View>
              {photos.length > 1 && (
                <IconButton icon="arrow-right" label={t('photos.next')} onPress={() => moveBy(1)} />
              )}
            </View>
          </ListScreen>
        </FullScreenModal>
      )}
    </View>
  );
}
