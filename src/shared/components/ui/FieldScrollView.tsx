import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { spacing } from '../../../theme';

/** Keeps field in view until the returned function is called. */
type TrackField = (field: View) => () => void;

const FieldScrollContext = createContext<TrackField | null>(null);

/** Returns the ref of a field that stays in view, with its error, while isFocused. */
export function useFocusedFieldRef(isFocused: boolean, error?: string): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const trackField = useContext(FieldScrollContext);
  // error is a dependency because it changes the field's height.
  useEffect(
    () => (isFocused && fieldRef.current ? trackField?.(fieldRef.current) : undefined),
    [isFocused, error, trackField],
  );
  return fieldRef;
}

/**
 * A ScrollView for forms. The platforms scroll only to the caret, which leaves a field's error
 * hidden, and not at all when the keyboard or a growing footer shrinks the viewport afterwards.
 */
export function FieldScrollView({
  contentContainerStyle,
  children,
  ...props
}: Omit<ScrollViewProps, 'onLayout' | 'onScroll'>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current || viewport.current.height === 0) {
      return;
    }
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      // A field that is taller than the viewport keeps its label in view.
      const y = Math.min(top, top + height + spacing.md - viewport.current.height);
      if (y > viewport.current.offset) {
        scrollRef.current?.scrollTo({ y, animated: false });
      }
    });
  }, []);

  const trackField = useCallback<TrackField>(
    field => {
      focusedField.current = field;
      scrollToFocusedField();
      return () => {
        if (focusedField.current === field) {
          focusedField.current = null;
        }
      };
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      ref={scrollRef}
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        scrollToFocusedField();
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <FieldScrollContext value={trackField}>{children}</FieldScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
