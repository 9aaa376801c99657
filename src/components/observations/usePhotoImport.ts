import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTO_COUNT } from '../../../domain/observation';
import { useAction } from '../common/hooks/useAction';
import { useAdapters } from '../common/hooks/useAdapters';
import { useMemberSession } from '../common/hooks/useSession';
import { showToast } from '../common/ToastHost';

export interface PhotoImport {
  /** Compresses the images that `listUris` resolves with, stores them, and adds them to the form. */
  importImages: (listUris: () => Promise<string[]>) => Promise<void>;
  isImporting: boolean;
}

export function usePhotoImport(
  getPhotoIds: () => string[],
  setPhotoIds: (photoIds: string[]) => void,
): PhotoImport {
  const { t } = useTranslation();
  const { photoSource } = useAdapters();
  const { photoFiles, createUuid } = useMemberSession();

  const { run: importImages, isRunning: isImporting } = useAction(
    async (listUris: () => Promise<string[]>) => {
      // One at a time, because each image is decoded whole.
      for (const uri of await listUris()) {
        if (getPhotoIds().length >= MAX_PHOTO_COUNT) {
          showToast('danger', t('validation.too_many_photos'));
          return;
        }
        const photoId = createUuid();
        await photoFiles.saveUnsentPhoto(photoId, await photoSource.compressImage(uri));
        setPhotoIds([...getPhotoIds(), photoId]);
      }
    },
    ({ code }) =>
      showToast('danger', t(code === 'storage_full' ? 'errors.storage_full' : 'photos.unreadable')),
  );

  const importInterruptedSelection = useEffectEvent(
    () => void importImages(photoSource.takeInterruptedSelection),
  );
  useEffect(() => importInterruptedSelection(), []);

  return { importImages, isImporting };
}
