import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GeoPoint } from '../../../domain/geometry';
import { Button } from '../common/Button';
import { ChoicePill } from '../common/form/ChoicePill';
import { FieldFrame } from '../common/form/FieldFrame';
import type { ControlledFieldProps } from '../common/form/fieldProps';
import { MapModal } from './MapModal';
import { MapPanel } from './MapPanel';
import { PositionPickerPage } from './PositionPickerPage';

const PREVIEW_HEIGHT = 120;

/** Holds a `GeoPoint`, or null while none is chosen. */
export function PositionField<Values extends FieldValues, Output>({
  control,
  name,
  ...frameProps
}: ControlledFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const position = field.value as GeoPoint | null;
  const closePicker = (): void => setIsOpen(false);

  return (
    <FieldFrame error={fieldState.error} {...frameProps}>
      <ChoicePill
        label={frameProps.label}
        valueLabel={position ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}` : undefined}
        icon="map-marker-outline"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {position && (
        <View className="mt-1 overflow-hidden rounded-2xl">
          <MapPanel height={PREVIEW_HEIGHT} markers={[{ id: 'position', position, art: 'pushpin' }]} />
        </View>
      )}
      {position && frameProps.isOptional && (
        <Button
          variant="link"
          label={t('maps.position.remove')}
          onPress={() => field.onChange(null)}
          className="self-start"
        />
      )}
      {isOpen && (
        <MapModal onClose={closePicker}>
          <PositionPickerPage
            title={frameProps.label}
            initialPosition={position}
            onDone={(chosenPosition) => {
              field.onChange(chosenPosition);
              closePicker();
            }}
            onClose={closePicker}
          />
        </MapModal>
      )}
    </FieldFrame>
  );
}
