import { type ReactNode, useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { validateBoundary } from '../../../domain/boundary';
import type { FarmFields, farmFieldsSchema } from '../../../domain/farm';
import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldFrame } from '../common/form/FieldFrame';
import { Text } from '../common/Text';
import { FarmMapCard } from './FarmMapCard';

export type FarmFormValues = z.input<typeof farmFieldsSchema>;

interface BoundaryFieldProps {
  control: Control<FarmFormValues, unknown, FarmFields>;
  onOpenEditor: () => void;
}

export function BoundaryField({ control, onOpenEditor }: BoundaryFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'boundary' });
  const validation = useMemo(() => validateBoundary(field.value), [field.value]);

  return (
    <FieldFrame label={t('fields.boundary')} error={fieldState.error}>
      {validation.ok ? (
        <FarmMapCard boundary={validation.points} areaHa={validation.areaHa}>
          <Button
            variant="link"
            icon="vector-polygon"
            label={t('farms.editBoundary')}
            onPress={onOpenEditor}
          />
        </FarmMapCard>
      ) : (
        <Card className="items-center gap-3">
          <ArtDisc name="map" size={84} variant="state" />
          <Text color="text-muted" className="text-center">
            {t('farms.boundaryHint')}
          </Text>
          <Button
            variant="outline"
            icon="vector-polygon"
            label={t('farms.drawBoundary')}
            onPress={onOpenEditor}
            className="self-stretch"
          />
        </Card>
      )}
    </FieldFrame>
  );
}
