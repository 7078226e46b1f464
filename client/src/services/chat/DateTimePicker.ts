import type { ComponentType, ReactNode } from 'react';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  accentColor: string;
  /** Only the part of `value` that `mode` names is meaningful. */
  onChange: (value: Date) => void;
  /** The formatted value, for a platform whose picker is a dialog and draws no control of its own. */
  children: ReactNode;
}

export interface DateTimePicker {
  Field: ComponentType<DateTimeFieldProps>;
}
