import type { ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Shown before the label in an `OptionList`. */
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
}
