import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Recurrence } from '../../../../services/api';
import { Column, DateField, Row, Segments, TitledSection } from '../../../../shared/components';
import { describeReason, FormDateField } from '../../../../shared/forms';
import { parseDate, type IsoDate } from '../../../../shared/utils/dates';
import { sizes } from '../../../../theme';
import { RECURRENCES, USER_CHANGE, type RuleValues } from '../../formSchemas';
import type { RulePreview } from '../../hooks/useRulePreview';
import { DatePreview, PreviewFailure } from './DatePreview';
import { IntervalField } from './IntervalField';
import { IncludedWeekdaysField, WeekdayField } from './WeekdayFields';
import { WeekNumbersField } from './WeekNumbersField';

interface Props {
  preview: RulePreview;
  /** A repeating series is ended with an end date, and does not become a one-off. */
  mustRepeat?: boolean;
}

export function WhenSection({ preview, mustRepeat }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, getValues, formState } = useFormContext<RuleValues>();
  const [recurrence, startDate] = useWatch({ control, name: ['recurrence', 'startDate'] });
  const isRepeating = recurrence !== 'none';
  const startDateReason = formState.errors.startDate?.message;

  function changeRecurrence(value: Recurrence): void {
    if (value === recurrence) {
      return;
    }
    setValue('recurrence', value, USER_CHANGE);
    setValue('interval', '1', USER_CHANGE);
    if (value === 'none') {
      setValue('endDate', null, USER_CHANGE);
    }
  }

  /** The weekday follows the start date until the user picks a different one. */
  function changeStartDate(date: IsoDate): void {
    if (getValues('weekday') === parseDate(startDate).isoWeekday()) {
      setValue('weekday', parseDate(date).isoWeekday(), USER_CHANGE);
    }
    setValue('startDate', date, USER_CHANGE);
  }

  return (
    <TitledSection icon="repeat" title={t('assignments.when')}>
      <Column gap="sm" padding="md">
        <Segments
          label={t('assignments.repeat')}
          value={recurrence}
          onChange={changeRecurrence}
          options={RECURRENCES.filter(value => !mustRepeat || value !== 'none').map(value => ({
            value,
            label: t(`assignments.recurrence.${value}`),
          }))}
        />
        {(recurrence === 'week' || recurrence === 'weekNumbers') && <WeekdayField />}
        {recurrence === 'weekNumbers' && <WeekNumbersField startDate={startDate} />}
        {isRepeating && recurrence !== 'weekNumbers' && (
          <IntervalField key={recurrence} unit={recurrence} />
        )}
        {recurrence === 'day' && <IncludedWeekdaysField />}
        <Row gap="sm" align="flex-start" wrap>
          <Row style={styles.date}>
            <DateField
              label={t(isRepeating ? 'assignments.startDate' : 'assignments.date')}
              value={startDate}
              error={startDateReason && describeReason(startDateReason)}
              onChange={date => date && changeStartDate(date)}
              stretch
            />
          </Row>
          {isRepeating && (
            <Row style={styles.date}>
              <FormDateField
                control={control}
                name="endDate"
                label={t('assignments.endDate')}
                emptyLabel={t('assignments.noEndDate')}
                stretch
              />
            </Row>
          )}
        </Row>
      </Column>
      {preview.rule && preview.result && (
        <DatePreview rule={preview.rule} preview={preview.result} />
      )}
      {preview.error ? <PreviewFailure error={preview.error} /> : null}
    </TitledSection>
  );
}

const styles = StyleSheet.create({
  // The two dates stack when the screen is too narrow to show them in full.
  date: { flexGrow: 1, flexBasis: sizes.touchTarget * 3 },
});
