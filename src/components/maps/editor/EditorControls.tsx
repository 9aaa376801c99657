import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../common/ConfirmationProvider';
import { useAdapters } from '../../common/hooks/useAdapters';
import type { CurrentPosition } from '../../common/hooks/useCurrentPosition';
import { MapButton, MapButtonGroup } from '../MapButton';
import type { MapViewport } from '../useMapViewport';
import type { EditorAction, EditorState } from './editorState';
import type { EditorMode } from './ModeSwitch';

interface EditorControlsProps {
  mode: EditorMode;
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  position: CurrentPosition;
  viewport: MapViewport;
}

/** The buttons that float over the editor's map. */
export function EditorControls({
  mode,
  state,
  dispatch,
  position,
  viewport,
}: EditorControlsProps): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  const requestConfirmation = useConfirmation();

  async function discardWalk(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('maps.walk.discardTitle'),
      message: t('maps.walk.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) dispatch({ type: 'walkDiscarded' });
  }

  async function showLocation(): Promise<void> {
    if (position.status === 'found') return viewport.fitToPoints([position.fix]);
    if (position.status === 'requestable') return position.requestPermission();
    const isConfirmed = await requestConfirmation({
      title: t('location.none'),
      message: t(`maps.location.${position.status}`),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) await openSystemSettings();
  }

  return (
    <>
      <MapButtonGroup>
        {mode === 'tap' ? (
          <MapButton
            icon="undo"
            label={t('maps.editor.undo')}
            isDisabled={state.history.length === 0}
            onPress={() => dispatch({ type: 'undone' })}
          />
        ) : (
          <MapButton
            icon="trash-can-outline"
            label={t('maps.walk.discard')}
            isDisabled={!state.walk}
            onPress={discardWalk}
          />
        )}
      </MapButtonGroup>
      <MapButtonGroup>
        <MapButton
          icon="crosshairs-gps"
          label={t('maps.showLocation')}
          isDisabled={position.status === 'searching'}
          onPress={showLocation}
        />
      </MapButtonGroup>
    </>
  );
}
