import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Modal, Platform, Pressable, Text, View } from 'react-native';

import { colors } from '../../theme';
import type { DatePickerProps } from '../deviceAdapters';

/** The pickers work in the device's time zone, so dates are converted in that zone in both directions. */
function formatLocalDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

function AndroidDatePicker({ value, onSelect, onCancel }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      onValueChange: (_event, date) => onSelect(formatLocalDate(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({ value, confirmLabel, onSelect, onCancel }: DatePickerProps): ReactNode {
  const [selectedDate, setSelectedDate] = useState(() => parseISO(value));
  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      {/* The calendar needs 320 points, which these paddings leave on an iPhone that is 375 wide. */}
      <View className="flex-1 justify-center p-3" onAccessibilityEscape={onCancel}>
        <Pressable accessible={false} className="absolute inset-0 bg-scrim" onPress={onCancel} />
        <View className="items-center gap-2 rounded-3xl bg-white p-3">
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="light"
            accentColor={colors.accent}
            value={selectedDate}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
          <Pressable
            role="button"
            className="min-h-button items-center justify-center self-stretch rounded-full bg-button-background active:opacity-80"
            onPress={() => onSelect(formatLocalDate(selectedDate))}
          >
            <Text className="font-mukta-semibold text-body text-white">{confirmLabel}</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
