import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguage } from '../../../i18n';
import { useGetImportQuery } from '../../../services/api';
import { QueryView, Screen, ScreenHeader, ScrollContent } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ImportResult } from '../components/ImportResult';

export function ImportDetailScreen({ route }: ScreenProps<'ImportDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetImportQuery({ importId: route.params.importId, language: getLanguage() });
  return (
    <Screen>
      <ScreenHeader title={t('imports.detailTitle')} leading="back" />
      <ScrollContent>
        <QueryView query={query}>{job => <ImportResult job={job} />}</QueryView>
      </ScrollContent>
    </Screen>
  );
}
