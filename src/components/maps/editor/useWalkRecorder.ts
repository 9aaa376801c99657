import { type Dispatch, useEffect } from 'react';
import { AppState } from 'react-native';

import type { GpsFix } from '../../../device/deviceAdapters';
import { useAdapters } from '../../common/hooks/useAdapters';
import type { EditorAction } from './editorState';

/** While `isRecording`, passes each fix to the editor and keeps the screen on. */
export function useWalkRecorder(
  isRecording: boolean,
  fix: GpsFix | null,
  dispatch: Dispatch<EditorAction>,
): void {
  const { keepScreenAwake } = useAdapters();

  useEffect(() => {
    if (isRecording && fix) dispatch({ type: 'fixReceived', fix });
  }, [isRecording, fix, dispatch]);

  useEffect(() => {
    if (!isRecording) return undefined;
    const allowScreenSleep = keepScreenAwake();
    // No fixes arrive in the background. The pause shows the user that a stretch may be missing.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') dispatch({ type: 'walkPaused' });
    });
    return () => {
      allowScreenSleep();
      subscription.remove();
    };
  }, [isRecording, keepScreenAwake, dispatch]);
}
