import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  locale: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
  /** Called when a dialog closes without a selection. */
  onDismiss(): void;
}

export interface DateTimePickerView {
  /** A dialog opens on mount and reports one change. An inline picker needs a container. */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DateTimePickerProps>;
}
