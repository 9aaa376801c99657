import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type BoundaryValidation, MAX_BOUNDARY_POINT_COUNT } from '../../../../domain/boundary';
import type { GpsFix } from '../../../device/deviceAdapters';
import { Button } from '../../common/Button';
import { MapFooter } from '../MapModal';
import { StatusLine, type StatusLineProps } from '../StatusLine';
import { AreaSummary } from './AreaSummary';
import type { EditorAction, EditorState } from './editorState';
import type { NearbyBoundary } from './useNearbyBoundaries';

interface TapFooterProps {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  validation: BoundaryValidation;
  overlapped: NearbyBoundary[];
  fix: GpsFix | null;
  /** The map shows too wide an area to place a farm's corners. */
  isZoomedOut: boolean;
  onDone: () => void;
}

export function TapFooter({
  state,
  dispatch,
  validation,
  overlapped,
  fix,
  isZoomedOut,
  onDone,
}: TapFooterProps): ReactNode {
  const { t } = useTranslation();
  const { points, selectedIndex, walk } = state;

  function getStatus(): StatusLineProps {
    if (selectedIndex !== null) {
      return {
        message: t('maps.editor.selectedPoint', { number: selectedIndex + 1, total: points.length }),
        action: (
          <Button
            variant="dangerLink"
            icon="trash-can-outline"
            label={t('maps.editor.deletePoint')}
            onPress={() => dispatch({ type: 'selectedPointDeleted' })}
          />
        ),
      };
    }
    if (walk) return { tone: 'warning', message: t('maps.editor.unfinishedWalk') };
    if (points.length === 0)
      return { message: t(isZoomedOut ? 'maps.editor.findFarmHint' : 'maps.editor.startHint') };
    if (!validation.ok) {
      const isIncomplete = validation.errorCode === 'boundary_too_few_points';
      return { tone: isIncomplete ? undefined : 'danger', message: t(`validation.${validation.errorCode}`) };
    }
    const [firstOverlapped] = overlapped;
    if (firstOverlapped) {
      return {
        tone: 'warning',
        message: t('maps.editor.overlap', { name: firstOverlapped.name, count: overlapped.length }),
      };
    }
    if (points.length >= MAX_BOUNDARY_POINT_COUNT)
      return { tone: 'warning', message: t('validation.boundary_too_many_points') };
    return { message: t('maps.editor.editHint', { pointCount: points.length }) };
  }

  return (
    <MapFooter>
      <AreaSummary label={t('maps.editor.area')} areaHa={validation.areaHa} fix={fix} />
      <StatusLine {...getStatus()} />
      <Button label={t('maps.editor.done')} isDisabled={!validation.ok || walk !== null} onPress={onDone} />
    </MapFooter>
  );
}
