import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UninvoicedWork } from '../../../../services/api';
import { Banner, ChoiceRow } from '../../../../shared/components';
import { formatDate } from '../../../../shared/utils/dates';
import { capitalizeText, getFirstName, joinDetails } from '../../../../shared/utils/text';
import { spacing } from '../../../../theme';
import { SelectableAmount } from '../SelectionHeading';

interface Props {
  work: UninvoicedWork;
  isSelected: boolean;
  onToggle(): void;
}

export function WorkRow({ work, isSelected, onToggle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remarks = [
    work.completionNote && `${getFirstName(work.employeeName)}: ${work.completionNote}`,
    work.omittedDescription &&
      t('invoices.builder.notBilled', { description: work.omittedDescription }),
  ].filter(Boolean);
  return (
    <>
      <ChoiceRow
        role="checkbox"
        label={work.description}
        hint={joinDetails(
          capitalizeText(formatDate(work.date, 'weekdayDayMonthShort')),
          getFirstName(work.employeeName),
          work.isPaidOnSite && t('invoices.builder.paidOnSite'),
          ...work.vatModes
            .filter(mode => mode !== 'normal')
            .map(mode => t(`common.vatMode.${mode}`)),
        )}
        isChecked={isSelected}
        trailing={<SelectableAmount cents={work.netCents} isSelected={isSelected} />}
        onPress={onToggle}
      />
      {remarks.length > 0 && (
        <View style={styles.remarks}>
          <Banner
            tone="warning"
            icon="message-text-outline"
            text={remarks.join('\n')}
            onPress={() =>
              navigation.navigate('AssignmentDetail', { assignmentId: work.assignmentId })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  remarks: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
