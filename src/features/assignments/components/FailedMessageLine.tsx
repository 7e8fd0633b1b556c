import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Assignment } from '../../../services/api';
import { AppText, Column, Icon, Row, Touchable } from '../../../shared/components';
import { sizes, spacing, tones } from '../../../theme';
import { FailedChannelsText } from './FailedChannelsText';

/** Names the channels on which the customer was not reached, and opens the log to send again. */
export function FailedMessageLine({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('MessageLog', { assignmentId: assignment.id })}
      style={styles.line}
    >
      <Icon name="message-alert-outline" size="iconSmall" color={tones.danger.text} />
      <Row gap="xs" wrap style={styles.texts}>
        <Column>
          <FailedChannelsText assignment={assignment} />
        </Column>
        <AppText variant="label" tone="danger">
          {t('common.retry')}
        </AppText>
      </Row>
      <Icon name="chevron-right" size="iconSmall" color={tones.danger.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: tones.danger.fill,
  },
  texts: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
});
