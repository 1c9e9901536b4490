import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const TAB_OPTIONS: NativeStackNavigationOptions = { animation: 'none' };

/** Pushed as a card, so that screens opened from a form keep the safe areas. */
export const FORM_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
};

/** For screens that render `SheetLayout`. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 150,
};
