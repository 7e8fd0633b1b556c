import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanningStatus } from '../../../services/api';
import { ActionRow, AppText, Card, Column, ListItem, Tile } from '../../../shared/components';

/** The first steps of a company that has not planned anything yet. */
export function SetupChecklist({ status }: { status: PlanningStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderStep(
    stepNumber: number,
    step: 'company' | 'customers' | 'visit',
    isDone: boolean,
    onPress: () => void,
  ): ReactElement {
    return (
      <ListItem
        leading={isDone ? <Tile tone="success" icon="check" /> : <Tile text={String(stepNumber)} />}
        title={t(`planning.setup.${step}`)}
        subtitle={isDone ? t('planning.done') : t(`planning.setup.${step}Hint`)}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <Column gap="xs">
        <AppText role="heading" variant="heading">
          {t('planning.setup.title')}
        </AppText>
        <AppText color="textSecondary">{t('planning.setup.message')}</AppText>
      </Column>
      <Card>
        {renderStep(1, 'company', status.hasCompanyDetails, () =>
          navigation.navigate('CompanySettings'),
        )}
      </Card>
      <Card>
        {renderStep(2, 'customers', status.hasRelations, () =>
          navigation.navigate('RelationEditor', {}),
        )}
        <ActionRow
          icon="file-table-outline"
          label={t('planning.setup.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </Card>
      <Card>
        {renderStep(3, 'visit', status.hasAssignments, () =>
          navigation.navigate('AssignmentEditor', {}),
        )}
      </Card>
    </>
  );
}
