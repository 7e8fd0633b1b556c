import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListUsersQuery } from '../../../../services/api';
import {
  Avatar,
  Badge,
  BottomSheet,
  Card,
  ChoiceRow,
  Column,
  FieldError,
  ListItem,
  QueryView,
  TitledSection,
} from '../../../../shared/components';
import { describeReason, FormTextField } from '../../../../shared/forms';
import type { IsoDate } from '../../../../shared/utils/dates';
import type { WorkValues } from '../../formSchemas';
import { useOccupancyText } from '../../hooks/useOccupancyText';

interface Props {
  /** The date whose occupancy is shown. */
  date: IsoDate | undefined;
  /** The stored work that the form replaces, when that lies on date. */
  replacedWork?: { employeeId: string; minutes: number };
}

export function WhoSection({ date, replacedWork }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<WorkValues>();
  const { field, fieldState } = useController({ control, name: 'employeeId' });
  const minutes = Number(useWatch({ control, name: 'minutes' })) || 0;
  const [isPicking, setIsPicking] = useState(false);
  const usersQuery = useListUsersQuery();
  const describeOccupancy = useOccupancyText(date);
  const employee = usersQuery.data?.items.find(({ id }) => id === field.value);
  const reason = fieldState.error?.message;

  const describeResult = (employeeId: string) =>
    describeOccupancy(
      employeeId,
      minutes - (replacedWork?.employeeId === employeeId ? replacedWork.minutes : 0),
    );
  const occupancy = describeResult(field.value);

  return (
    <TitledSection icon="account-outline" title={t('assignments.who')}>
      <>
        <ListItem
          leading={employee && <Avatar name={employee.name} />}
          title={employee?.name ?? t('assignments.employee')}
          subtitle={occupancy?.text}
          trailing={
            occupancy?.isOverCapacity ? (
              <Badge tone="danger" label={t('assignments.overCapacity')} />
            ) : undefined
          }
          onPress={() => setIsPicking(true)}
        />
        <BottomSheet
          isVisible={isPicking}
          title={t('assignments.employee')}
          onClose={() => setIsPicking(false)}
        >
          <QueryView query={usersQuery}>
            {({ items }) => (
              <Card>
                {items
                  .filter(user => user.active)
                  .map(({ id, name }) => (
                    <ChoiceRow
                      key={id}
                      role="radio"
                      label={name}
                      hint={describeResult(id)?.text}
                      isChecked={id === field.value}
                      onPress={() => {
                        setIsPicking(false);
                        field.onChange(id);
                      }}
                    />
                  ))}
              </Card>
            )}
          </QueryView>
        </BottomSheet>
      </>
      <Column gap="md" padding="md">
        {reason ? <FieldError text={describeReason(reason)} /> : null}
        <FormTextField
          control={control}
          name="minutes"
          kind="integer"
          label={t('assignments.minutes')}
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="note"
          label={t('assignments.note')}
          placeholder={t('common.optional')}
          multiline
        />
      </Column>
    </TitledSection>
  );
}
