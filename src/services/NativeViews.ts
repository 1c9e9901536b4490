import type { JSXElementConstructor } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Timestamp } from '../types/compost';

export interface GradientProps {
  /** From top to bottom. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Timestamp;
  minimum?: Timestamp;
  maximum?: Timestamp;
  onConfirm: (value: Timestamp) => void;
  onCancel: () => void;
}

/** Components that need native code. */
export interface NativeViews {
  Gradient: JSXElementConstructor<GradientProps>;
  /** A modal picker that is open for as long as it is mounted. */
  DatePicker: JSXElementConstructor<DatePickerProps>;
}
