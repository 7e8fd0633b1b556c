import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../../services/api';
import { ListItem, TitledSection } from '../../../../shared/components';
import { joinDetails } from '../../../../shared/utils/text';
import { NoteRow } from './NoteRow';

export function LocationSection({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { relationId, relationName, objectLabel, address, objectNotes } = assignment;
  return (
    <TitledSection icon="map-marker-outline" title={t('assignments.where')}>
      <ListItem
        title={relationName}
        subtitle={joinDetails(objectLabel, address)}
        onPress={() => navigation.navigate('RelationDetail', { relationId })}
      />
      {objectNotes ? (
        <NoteRow icon="key-outline" label={t('assignments.objectNotes')} text={objectNotes} />
      ) : null}
    </TitledSection>
  );
}
