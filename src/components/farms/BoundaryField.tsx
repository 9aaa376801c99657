import { type ReactNode, useMemo } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
        <Card className="gap-3">
          <View className="flex-row items-center gap-3">
            <ArtDisc name="map" size={64} variant="state" />
            <Text variant="secondary" className="flex-1">
              {t('farms.boundaryHint')}
            </Text>
          </View>
          <Button
            variant="outline"
            icon="vector-polygon"
            label={t('farms.drawBoundary')}
            onPress={onOpenEditor}
          />
        </Card>
      )}
    </FieldFrame>
  );
}
