import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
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
// Clears the tab bar with its raised button, and a form's footer.
const BOTTOM_OFFSET = sizes.listRow + spacing.xl;

const SnackbarContext = createContext<(message: SnackbarMessage) => void>(() => {});

export function useSnackbar(): (message: SnackbarMessage) => void {
  return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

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
      {children}
      {message && (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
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
