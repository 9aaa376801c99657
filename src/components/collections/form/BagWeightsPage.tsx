import { zodResolver } from '@hookform/resolvers/zod';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { MAX_BAG_COUNT, weightField } from '../../../../domain/collection';
import { sumDecimals } from '../../../../domain/decimal';
import { formatKg } from '../../../i18n/format';
import { ArtDisc } from '../../common/Art';
import { Button } from '../../common/Button';
import { useConfirmation } from '../../common/ConfirmationProvider';
import { Figure } from '../../common/Figure';
import { FieldErrorText } from '../../common/form/FieldFrame';
import { TextField } from '../../common/form/TextField';
import { FullScreenModal } from '../../common/FullScreenModal';
import { IconButton } from '../../common/IconButton';
import { ListScreen } from '../../common/ListScreen';
import { Text } from '../../common/Text';

const bagSchema = z.object({ weight: weightField });

interface BagRowProps {
  bagNumber: number;
  weight: string;
  onRemove: () => void;
}

function BagRow({ bagNumber, weight, onRemove }: BagRowProps): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const removeLabel = t('collections.bagWeights.remove', { number: bagNumber });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('collections.bagWeights.removeTitle', { number: bagNumber }),
      message: t('collections.bagWeights.removeMessage', { weight: formatKg(weight) }),
      confirmLabel: removeLabel,
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <View className="flex-row items-center gap-3 border-b border-border py-1.5">
      <Text color="text-muted" className="flex-1">
        {t('collections.bagWeights.bag', { number: bagNumber })}
      </Text>
      <Text variant="title">{formatKg(weight)}</Text>
      <IconButton icon="close" label={removeLabel} onPress={confirmRemoval} />
    </View>
  );
}

interface BagWeightsPageProps {
  weights: string[];
  onChange: (weights: string[]) => void;
  onClose: () => void;
}

/** Takes one weight for each bag, with a running total. */
export function BagWeightsPage({ weights, onChange, onClose }: BagWeightsPageProps): ReactNode {
  const { t } = useTranslation();
  const { clearErrors, control, formState, getValues, reset, setError } = useForm({
    resolver: zodResolver(bagSchema),
    defaultValues: { weight: '' },
  });
  const typedWeight = useWatch({ control, name: 'weight' });
  useEffect(() => clearErrors(), [typedWeight, clearErrors]);

  /** Synchronous, so that fast typing cannot run ahead of the cleared input. Returns whether the weight was valid. */
  function addBag(): boolean {
    const result = bagSchema.safeParse(getValues());
    if (!result.success || weights.length >= MAX_BAG_COUNT) {
      setError('weight', { message: result.error?.issues[0]?.message ?? 'bags_out_of_range' });
      return false;
    }
    onChange([...weights, result.data.weight]);
    reset();
    return true;
  }

  /** A weight that is typed but not yet added is a bag too. */
  function finishWeighing(): void {
    if (getValues('weight').trim() === '' || addBag()) onClose();
  }

  return (
    <FullScreenModal onClose={finishWeighing}>
      <ListScreen
        title={t('collections.bagWeights.title')}
        onBack={finishWeighing}
        toolbar={
          <>
            <View className="flex-row items-end gap-2">
              <TextField
                control={control}
                name="weight"
                kind="decimal"
                label={t('collections.bagWeights.weightOfBag', { number: weights.length + 1 })}
                suffix={t('units.kgSymbol')}
                onNext={addBag}
                inputProps={{ autoFocus: true }}
                hidesErrorText
                className="flex-1"
              />
              <Button
                variant="accent"
                icon="plus"
                label={t('common.add')}
                onPress={addBag}
                className="-mb-px"
              />
            </View>
            <FieldErrorText error={formState.errors.weight} />
          </>
        }
      >
        <FlashList
          data={weights.map((weight, index) => ({ weight, index })).reverse()}
          keyExtractor={({ index }) => String(index)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: 20 }}
          ListEmptyComponent={
            <View className="items-center gap-3 py-6">
              <ArtDisc name="sack" size={88} variant="state" />
              <Text color="text-muted" className="text-center">
                {t('collections.bagWeights.empty')}
              </Text>
            </View>
          }
          renderItem={({ item: { weight, index } }) => (
            <BagRow
              bagNumber={index + 1}
              weight={weight}
              onRemove={() => onChange(weights.filter((_, otherIndex) => otherIndex !== index))}
            />
          )}
        />
        <View className="flex-row flex-wrap items-center gap-x-3 border-t border-border px-5 py-3">
          <Figure
            label={t('collections.bagCount', { count: weights.length })}
            value={formatKg(sumDecimals(weights))}
          />
          <Button label={t('common.done')} onPress={finishWeighing} className="min-w-28" />
        </View>
      </ListScreen>
    </FullScreenModal>
  );
}
