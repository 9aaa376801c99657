import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_BOUNDARY_POINT_COUNT } from '../../../domain/boundary';
import { formatCoordinateLines, parseCoordinateLines } from '../../../domain/coordinateText';
import type { GeoPoint } from '../../../domain/geometry';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { TRANSLATED_ERROR_TYPE } from '../common/form/FieldFrame';
import { TextField } from '../common/form/TextField';

interface CoordinatesDialogProps {
  kind: 'boundary' | 'position';
  points: readonly GeoPoint[];
  onSubmit: (points: GeoPoint[]) => void;
  onClose: () => void;
}

const MAX_POINT_COUNTS = { boundary: MAX_BOUNDARY_POINT_COUNT, position: 1 };
/** A longer list scrolls inside the field. */
const INPUT_HEIGHTS = { boundary: 132, position: 96 };

/** Shows `points` as editable text, one on each line. */
export function CoordinatesDialog({ kind, points, onSubmit, onClose }: CoordinatesDialogProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, getValues, setError } = useForm({
    defaultValues: { text: formatCoordinateLines(points) },
  });
  const { isDirty } = formState;

  function submitText(): void {
    const result = parseCoordinateLines(getValues('text'));
    if (result.ok && result.points.length <= MAX_POINT_COUNTS[kind]) return onSubmit(result.points);
    const message = result.ok
      ? t(`maps.coordinates.${kind}.tooMany`)
      : t(`maps.coordinates.${result.errorCode}`, { lineNumber: result.lineNumber });
    setError('text', { type: TRANSLATED_ERROR_TYPE, message });
  }

  return (
    <Dialog
      title={t('maps.coordinates.title')}
      // The back button must not discard typed text. The labelled button does.
      onClose={isDirty ? submitText : onClose}
      actions={
        <>
          <Button label={t('maps.coordinates.submit')} onPress={submitText} />
          <Button
            variant={isDirty ? 'dangerLink' : 'link'}
            label={t(isDirty ? 'common.discard' : 'common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="text"
        kind="sentence"
        label={t('maps.coordinates.label')}
        hint={t(`maps.coordinates.${kind}.hint`)}
        inputProps={{ autoCapitalize: 'none', autoCorrect: false, style: { height: INPUT_HEIGHTS[kind] } }}
      />
    </Dialog>
  );
}
