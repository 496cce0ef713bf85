import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import type { DateTimePickerProps, DateTimePickerView } from '@/gateways/dateTimePicker';

function BrowserDateTimePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: DateTimePickerProps): ReactNode {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleInput(text: string): void {
    const editedParts = { ...parts, [mode]: text };
    const selectedValue = parseISO(`${editedParts.date}T${editedParts.time}`);
    if (text && isValid(selectedValue)) onChange(selectedValue);
  }

  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      defaultValue={parts[mode]}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        colorScheme,
        font: '22px Inter_500Medium',
        padding: 16,
        borderRadius: 12,
        border: '1px solid gray',
      }}
    />
  );
}

export const fakeDateTimePicker: DateTimePickerView = {
  presentation: 'inline',
  Component: BrowserDateTimePicker,
};
