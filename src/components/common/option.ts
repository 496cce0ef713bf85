import type { ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Text, or an element that renders text. Only a string is searchable. */
  detail?: ReactNode;
  /** Shown before the label in an `OptionList`. */
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
}
