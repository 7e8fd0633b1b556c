import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Tabs stay mounted, so only the focused screen may set the status bar. */
export function FocusedStatusBar({ onBrand }: { onBrand?: boolean }): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={onBrand ? 'light-content' : 'dark-content'} />
  ) : null;
}
