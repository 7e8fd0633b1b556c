import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListImportsQuery } from '../../../services/api';
import { ListItem, QueryView, Tile, TitledSection } from '../../../shared/components';
import { formatDate, getCompanyDate } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';

export function PastImports(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryView query={useListImportsQuery({})}>
      {({ items: jobs }) =>
        jobs.length > 0 && (
          <TitledSection icon="history" title={t('imports.past')}>
            {jobs.map(job => (
              <ListItem
                key={job.id}
                leading={
                  <Tile tone={job.rejected > 0 ? 'warning' : 'success'} icon="file-excel-outline" />
                }
                title={job.fileName}
                subtitle={joinDetails(
                  formatDate(getCompanyDate(job.createdAt), 'dayMonthYear'),
                  t('imports.createdCount', { count: job.created }),
                  job.rejected > 0 && t('imports.rejectedCount', { count: job.rejected }),
                )}
                onPress={() => navigation.navigate('ImportDetail', { importId: job.id })}
              />
            ))}
          </TitledSection>
        )
      }
    </QueryView>
  );
}
