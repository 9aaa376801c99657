import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, Pressable, View } from 'react-native';

import { useAppSelector } from '../../store/store';
import { colors } from '../../theme';
import { useMemberSession } from '../common/hooks/useSession';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export interface PhotoReference {
  photoId: string;
  /** Present once the server has the photo. */
  uploadedObservationId?: string;
}

type PhotoState =
  { status: 'loading' | 'notUploaded' | 'needsNetwork' | 'loadFailed' } | { status: 'ready'; uri: string };

/** Finds a photo on the device, and otherwise downloads it. */
function usePhoto({ photoId, uploadedObservationId }: PhotoReference): {
  state: PhotoState;
  retry: () => void;
} {
  const { photoFiles } = useMemberSession();
  const isOnline = useAppSelector((rootState) => rootState.sync.isOnline);
  const [state, setState] = useState<PhotoState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    async function loadPhoto(): Promise<PhotoState> {
      const localUri = await photoFiles.findLocalUri(photoId);
      if (localUri) return { status: 'ready', uri: localUri };
      if (!uploadedObservationId) return { status: 'notUploaded' };
      if (!isOnline) return { status: 'needsNetwork' };
      const uri = await photoFiles.downloadPhoto(uploadedObservationId, photoId);
      return uri ? { status: 'ready', uri } : { status: 'loadFailed' };
    }

    let isCancelled = false;
    void loadPhoto()
      .catch((): PhotoState => ({ status: 'loadFailed' }))
      .then((newState) => isCancelled || setState(newState));
    return () => {
      isCancelled = true;
    };
  }, [photoFiles, photoId, uploadedObservationId, isOnline, attemptCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }

  return { state, retry };
}

function PhotoPlaceholder({ status }: { status: Exclude<PhotoState['status'], 'ready'> }): ReactNode {
  const { t } = useTranslation();
  if (status === 'loading')
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />;
  return (
    <>
      <Icon name={status === 'loadFailed' ? 'refresh' : 'cloud-off-outline'} color="text-muted" />
      <Text variant="caption" color="text-muted" className="px-1 text-center">
        {t(`photos.${status}`)}
      </Text>
    </>
  );
}

interface PhotoProps extends PhotoReference {
  label: string;
  /** `cover` for a thumbnail, `contain` for the whole photo. */
  fit: 'cover' | 'contain';
  onPress?: () => void;
}

/** A photo that fills its parent, or the reason why it cannot be shown. */
export function Photo({ label, fit, onPress, ...reference }: PhotoProps): ReactNode {
  const { state, retry } = usePhoto(reference);
  const content =
    state.status === 'ready' ? (
      <Image
        testID="photo"
        source={{ uri: state.uri }}
        resizeMode={fit}
        resizeMethod={fit === 'cover' ? 'resize' : 'scale'}
        style={{ width: '100%', height: '100%' }}
      />
    ) : (
      <View className="h-full w-full items-center justify-center bg-input-background">
        <PhotoPlaceholder status={state.status} />
      </View>
    );
  const handlePress = state.status === 'loadFailed' ? retry : onPress;
  return (
    <Pressable
      role={handlePress ? 'button' : 'img'}
      aria-label={label}
      disabled={!handlePress}
      onPress={handlePress}
      className="h-full w-full active:opacity-80"
    >
      {content}
    </Pressable>
  );
}
