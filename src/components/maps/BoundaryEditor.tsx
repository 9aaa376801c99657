import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '../common/EmptyState';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { Screen } from '../common/Screen';
import { Skeleton } from '../common/Skeleton';
import { defineBoundaryDraft } from './editor/boundaryDraft';
import {
  type BoundaryEditorHandle,
  BoundaryEditorPage,
  type BoundaryEditorProps,
} from './editor/BoundaryEditorPage';
import { MapModal } from './MapModal';

export { hasBoundaryDraft } from './editor/boundaryDraft';

/** Covers the screen while it is mounted. It continues the draft stored under `draftKey`, if there is one. */
export function BoundaryEditor(props: BoundaryEditorProps): ReactNode {
  const { draftKey, onClose } = props;
  const { t } = useTranslation();
  const pageRef = useRef<BoundaryEditorHandle>(null);
  const draftQuery = useLocalQuery(['boundaryDraft', draftKey], defineBoundaryDraft(draftKey).get);

  return (
    <MapModal onClose={() => (pageRef.current ? pageRef.current.requestClose() : onClose())}>
      {draftQuery.data === undefined ? (
        <Screen title={t('maps.editor.title')} onBack={onClose}>
          {draftQuery.isError ? <LoadErrorState onRetry={draftQuery.refetch} /> : <Skeleton shape="detail" />}
        </Screen>
      ) : (
        <BoundaryEditorPage ref={pageRef} draft={draftQuery.data} {...props} />
      )}
    </MapModal>
  );
}
