import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateCompanyMutation } from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import { Column, ListItem, SendButton, SwitchRow, TitledSection } from '../../../shared/components';
import { useAction, useFileExport } from '../../../shared/hooks';
import type { DateRange } from '../../../shared/utils/dates';

interface Props {
  range: DateRange;
  isLinked: boolean;
  canExport: boolean;
}

export function JournalSection({ range, isLinked, canExport }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runAction = useAction();
  const [updateCompany, update] = useUpdateCompanyMutation();
  const { exportFile, isExporting } = useFileExport();

  return (
    <TitledSection icon="book-open-outline" title={t('accounting.journal.title')}>
      <SwitchRow
        label={t('accounting.journal.link')}
        hint={t('accounting.journal.description')}
        value={isLinked}
        disabled={!isOnline || update.isLoading}
        onChange={accountingLink =>
          runAction(() => updateCompany({ companyPatch: { accountingLink } }).unwrap())
        }
      />
      {isLinked && (
        <ListItem
          title={t('accounting.ledger.title')}
          subtitle={t('accounting.ledger.description')}
          onPress={() => navigation.navigate('LedgerCodes')}
        />
      )}
      {isLinked && (
        <Column padding="md">
          <SendButton
            icon="file-delimited-outline"
            label={t('accounting.journal.export')}
            disabled={!canExport}
            isLoading={isExporting}
            onPress={() =>
              exportFile({
                path: '/accounting/journal',
                params: { ...range },
                fileName: t('accounting.journal.fileName', { ...range }),
              })
            }
          />
        </Column>
      )}
    </TitledSection>
  );
}
