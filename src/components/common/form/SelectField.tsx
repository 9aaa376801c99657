import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { normalizeText } from '../../../../domain/text';
import { ArtDisc, type ArtName } from '../Art';
import type { Option } from '../Chips';
import { NoResultsState } from '../EmptyState';
import { FullScreenModal } from '../FullScreenModal';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ListScreen } from '../ListScreen';
import { SearchField } from '../SearchField';
import { ChoicePill } from './ChoicePill';
import { FieldFrame } from './FieldFrame';
import type { ControlledFieldProps } from './fieldProps';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

export interface SelectOption extends Option<string> {
  subtitle?: string;
  art?: ArtName;
}

interface OptionListProps {
  title: string;
  options: SelectOption[];
  selectedValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function OptionList({ title, options, selectedValue, onSelect, onClose }: OptionListProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeText(searchText).toLowerCase();
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  return (
    <ListScreen
      title={title}
      onBack={onClose}
      toolbar={
        isSearchable && (
          <SearchField placeholder={t('common.search')} value={searchText} onChange={setSearchText} />
        )
      }
    >
      <FlashList
        data={options.filter((option) => option.label.toLowerCase().includes(searchTerm))}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 20 }}
        ListEmptyComponent={NoResultsState}
        renderItem={({ item }) => (
          <ListRow
            leading={item.art && <ArtDisc name={item.art} />}
            title={item.label}
            subtitle={item.subtitle}
            trailing={
              item.value === selectedValue ? (
                <Icon name="check-circle" color="accent" />
              ) : (
                <Icon name="circle-outline" color="text-muted" />
              )
            }
            isSelected={item.value === selectedValue}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </ListScreen>
  );
}

interface SelectFieldProps<Values extends FieldValues, Output> extends ControlledFieldProps<Values, Output> {
  options: SelectOption[];
  /** Called after the user chooses another value. */
  onChange?: (value: string) => void;
}

/** A choice among reference data. It opens a full-screen list, which is searchable when it is long. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  onChange,
  ...frameProps
}: SelectFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const closeList = (): void => setIsOpen(false);

  return (
    <FieldFrame error={fieldState.error} {...frameProps}>
      <ChoicePill
        label={frameProps.label}
        valueLabel={selectedOption?.label}
        art={selectedOption?.art}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FullScreenModal onClose={closeList}>
          <OptionList
            title={frameProps.label}
            options={options}
            selectedValue={field.value}
            onSelect={(value) => {
              field.onChange(value);
              if (value !== selectedOption?.value) onChange?.(value);
              closeList();
            }}
            onClose={closeList}
          />
        </FullScreenModal>
      )}
    </FieldFrame>
  );
}
