import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery, usePreviewSeriesQuery } from '../../../services/api';
import { AppText, Column, Row, Segments, TitledSection } from '../../../shared/components';
import { FormDateField, FormScreen, FormSelectField, FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatDate, formatWeekday, getToday } from '../../../shared/utils/dates';
import { capitalizeText } from '../../../shared/utils/text';
import { WorkSection } from '../components/WorkSection';
import { ruleSchema, useSeriesForm } from '../hooks/useSeriesForm';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const PREVIEW_DATE_COUNT = 3;

export function AssignmentEditorScreen({
  route,
  navigation,
}: ScreenProps<'AssignmentEditor'>): ReactElement {
  const { t } = useTranslation();
  const form = useSeriesForm(route.params.date ?? getToday(), showFirstDate);
  const { control, setValue } = form;
  const values = form.watch();
  const recurrenceRule = ruleSchema.safeParse(values).data;
  const dates = usePreviewSeriesQuery(recurrenceRule ? { recurrenceRule } : skipToken).currentData
    ?.dates;
  const employees = useListUsersQuery().data?.items.filter(user => user.active) ?? [];

  function showFirstDate(): void {
    navigation.popTo('AdminHome', { screen: 'Planning', params: { date: dates?.[0] } });
  }

  return (
    <FormScreen
      title={t('assignments.new')}
      submitLabel={dates ? t('assignments.save', { count: dates.length }) : t('common.save')}
      form={form}
    >
      <WorkSection form={form} initialRelationId={route.params.relationId} />
      <TitledSection icon="repeat" title={t('assignments.when')}>
        <Column gap="sm" padding="md">
          <Segments
            label={t('assignments.repeat')}
            value={values.recurrence}
            onChange={recurrence => setValue('recurrence', recurrence, { shouldDirty: true })}
            options={[
              { value: 'none', label: t('assignments.once') },
              { value: 'week', label: t('assignments.weekly') },
            ]}
          />
          {values.recurrence === 'week' && (
            <Segments
              label={t('assignments.weekday')}
              value={values.weekday}
              onChange={weekday => setValue('weekday', weekday, { shouldDirty: true })}
              options={WEEKDAYS.map(weekday => ({
                value: weekday,
                label: capitalizeText(formatWeekday(weekday, 'weekdayShort')),
              }))}
            />
          )}
          <Row align="flex-start">
            <FormDateField
              control={control}
              name="startDate"
              label={t('assignments.startDate')}
              stretch
            />
            {values.recurrence === 'week' && (
              <FormTextField
                control={control}
                name="interval"
                kind="integer"
                label={t('assignments.intervalWeeks')}
                stretch
              />
            )}
          </Row>
          {dates && (
            <AppText variant="caption" color="textSecondary">
              {t('assignments.dates', {
                count: dates.length,
                dates: dates
                  .slice(0, PREVIEW_DATE_COUNT)
                  .map(date => formatDate(date, 'dayMonth'))
                  .join(', '),
              })}
              {dates.length > PREVIEW_DATE_COUNT && ', …'}
            </AppText>
          )}
        </Column>
      </TitledSection>
      <TitledSection icon="account-outline" title={t('assignments.who')}>
        <Column gap="md" padding="md">
          <FormSelectField
            control={control}
            name="employeeId"
            label={t('assignments.employee')}
            options={employees.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <Row align="flex-start">
            <FormTextField
              control={control}
              name="minutes"
              kind="integer"
              label={t('assignments.minutes')}
              stretch
            />
            <FormTextField
              control={control}
              name="note"
              label={t('assignments.note')}
              placeholder={t('common.optional')}
              stretch
            />
          </Row>
        </Column>
      </TitledSection>
    </FormScreen>
  );
}
