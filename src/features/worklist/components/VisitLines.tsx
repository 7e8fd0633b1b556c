import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../../services/api';
import { AppText, ChoiceRow, Column, IconButton, Row } from '../../../shared/components';
import { useOpenLink } from '../../../shared/hooks';
import { formatMinutes, joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';

interface Props {
  visit: Assignment;
  onToggleLine(orderId: string): void;
  onOpenNote(): void;
}

/** What is to be done, with a checkbox per line when there is a choice. */
export function VisitLines({ visit, onToggleLine, onOpenNote }: Props): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { lines, phone } = visit;
  const hasChoice = lines.length !== 1 || !lines[0].performed;

  return (
    <View>
      <Row gap="xxs" style={styles.summary}>
        <Column stretch>
          <AppText>{hasChoice ? visit.objectLabel : lines[0].description}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(!hasChoice && visit.objectLabel, formatMinutes(visit.minutes))}
          </AppText>
        </Column>
        {phone && (
          <IconButton
            variant="neutral"
            icon="phone-outline"
            label={t('worklist.call', { name: visit.relationName })}
            onPress={() => openLink(`tel:${phone}`)}
          />
        )}
        <IconButton
          variant="neutral"
          icon="note-edit-outline"
          label={t('worklist.note')}
          onPress={onOpenNote}
        />
      </Row>
      {hasChoice && (
        <View style={styles.choices}>
          {lines.map(({ orderId, description, performed }) => (
            <ChoiceRow
              key={orderId}
              role="checkbox"
              label={description}
              isChecked={performed}
              onPress={() => onToggleLine(orderId)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.xs, marginRight: -spacing.xs },
  choices: { marginHorizontal: -spacing.md },
});
