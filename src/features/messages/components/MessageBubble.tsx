import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column } from '../../../shared/components';
import { colors, radius } from '../../../theme';

interface Props {
  subject: string | null;
  body: string;
}

/** A message as the customer reads it. */
export function MessageBubble({ subject, body }: Props): ReactElement {
  return (
    <Column padding="md" gap="sm" style={styles.bubble}>
      {subject ? <AppText variant="strong">{subject}</AppText> : null}
      <AppText selectable>{body}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderBottomLeftRadius: radius.bar,
    backgroundColor: colors.inset,
  },
});
