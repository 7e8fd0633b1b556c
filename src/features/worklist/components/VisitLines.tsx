import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Assignment } from '../../../services/api';
import { AppText, Button, ChoiceRow, Column, Row } from '../../../shared/components';
import { toggleValue } from '../../../shared/utils/collections';
import { formatMinutes, joinDetails } from '../../../shared/utils/text';
import { spacing } from '../../../theme';

interface Props {
  visit: Assignment;
  unperformedOrderIds: string[];
  onChange(unperformedOrderIds: string[]): void;
  onOpenNote(): void;
}

/** The last ticked line cannot be unticked: a visit where nothing was done is "Not possible". */
export function VisitLines({
  visit,
  unperformedOrderIds,
  onChange,
  onOpenNote,
}: Props): ReactElement {
  const { t } = useTranslation();
  const performedCount = visit.lines.length - unperformedOrderIds.length;
  const hasChoice = visit.lines.length > 1 || performedCount === 0;

  return (
    <View>
      <Row>
        <Column stretch>
          {!hasChoice && <AppText>{visit.lines[0].description}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {joinDetails(visit.objectLabel, formatMinutes(visit.minutes))}
          </AppText>
        </Column>
        <Button
          variant="link"
          icon="note-edit-outline"
          label={t('worklist.note')}
          onPress={onOpenNote}
        />
      </Row>
      {hasChoice && (
        <View style={styles.choices}>
          {visit.lines.map(({ orderId, description, performed }) => (
            <ChoiceRow
              key={orderId}
              role="checkbox"
              label={description}
              isChecked={performed}
              disabled={performed && performedCount === 1}
              onPress={() => onChange(toggleValue(unperformedOrderIds, orderId))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { marginHorizontal: -spacing.md, marginTop: -spacing.xs },
});
