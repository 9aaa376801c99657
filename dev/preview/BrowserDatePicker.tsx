import { type ReactNode, useState } from 'react';

import { Button } from '../../src/components/common/Button';
import { Dialog } from '../../src/components/common/Dialog';
import type { DatePickerProps } from '../../src/device/deviceAdapters';

export function BrowserDatePicker({ value, confirmLabel, onSelect, onCancel }: DatePickerProps): ReactNode {
  const [date, setDate] = useState(value);
  return (
    <Dialog
      title="Date"
      onClose={onCancel}
      actions={<Button label={confirmLabel} isDisabled={!date} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label="Date"
        value={date}
        onChange={(event) => setDate(event.target.value)}
        style={{ fontSize: 20, padding: 8 }}
      />
    </Dialog>
  );
}
