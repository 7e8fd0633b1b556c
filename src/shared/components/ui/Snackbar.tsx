import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useReducer,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress(): void };
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Also clears the raised button, which protrudes from the tab bar.
const BOTTOM_GAP = spacing.lg;

const SnackbarContext = createContext<(message: SnackbarMessage) => void>(() => {});
const BarHeightContext = createContext<(heightChange: number) => void>(() => {});

export function useSnackbar(): (message: SnackbarMessage) => void {
  return useContext(SnackbarContext);
}

/**
 * Returns the onLayout handler of a bar at the bottom of a screen. While that screen is focused,
 * the snackbar stays above the bar.
 */
export function useSnackbarClearance(): (event: LayoutChangeEvent) => void {
  const addBarHeight = useContext(BarHeightContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      if (height > 0) {
        addBarHeight(height);
        return () => addBarHeight(-height);
      }
    }, [addBarHeight, height]),
  );
  return event => setHeight(Math.round(event.nativeEvent.layout.height));
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  // A sum, because a screen can have both a footer and a tab bar. A bar's height includes the bottom inset.
  const [totalBarHeight, addBarHeight] = useReducer(
    (total: number, change: number) => total + change,
    0,
  );
  const bottom = Math.max(totalBarHeight, insets.bottom) + BOTTOM_GAP;

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      message.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarContext value={setMessage}>
      <BarHeightContext value={addBarHeight}>{children}</BarHeightContext>
      {message && (
        <View style={[styles.container, { bottom }]}>
          <View role="status" style={[styles.snackbar, !message.action && styles.passive]}>
            <AppText variant="label" color="onBrand" stretch style={styles.text}>
              {message.text}
            </AppText>
            {message.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setMessage(null);
                  message.action?.onPress();
                }}
              >
                <AppText variant="action" color="brandLight">
                  {message.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  snackbar: {
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: spacing.lg },
});
