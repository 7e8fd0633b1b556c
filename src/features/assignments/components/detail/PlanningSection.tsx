import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment, Series } from '../../../../services/api';
import { Avatar, ListItem, Tile, TitledSection } from '../../../../shared/components';
import { describeRecurrence } from '../../../../shared/utils/recurrence';
import { NoteRow } from './NoteRow';

interface Props {
  assignment: Assignment;
  series: Series | undefined;
  onEditSeries(): void;
}

export function PlanningSection({ assignment, series, onEditSeries }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: assignmentId, employeeName, note, status } = assignment;
  return (
    <TitledSection icon="calendar-outline" title={t('assignments.planning')}>
      <ListItem
        leading={<Avatar name={employeeName} />}
        title={employeeName}
        subtitle={t('assignments.employee')}
        onPress={
          status === 'invoiced'
            ? undefined
            : () => navigation.navigate('OccurrenceEditor', { assignmentId })
        }
      />
      {note ? <NoteRow icon="note-text-outline" label={t('assignments.note')} text={note} /> : null}
      {series && series.recurrence !== 'none' && (
        <ListItem
          leading={<Tile icon="repeat" />}
          title={describeRecurrence(series)}
          subtitle={t('assignments.series')}
          onPress={onEditSeries}
        />
      )}
      <ListItem
        leading={<Tile icon="email-outline" />}
        title={t('assignments.messages')}
        subtitle={t('assignments.messagesHint')}
        onPress={() => navigation.navigate('MessageLog', { assignmentId })}
      />
    </TitledSection>
  );
}
