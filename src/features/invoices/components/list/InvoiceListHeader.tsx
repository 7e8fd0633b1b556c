import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InvoiceStatus } from '../../../../services/api';
import {
  ActionSheet,
  FilterPills,
  IconButton,
  ScreenHeader,
  SearchField,
  type SheetAction,
} from '../../../../shared/components';

const STATUSES: InvoiceStatus[] = ['draft', 'sent', 'overdue', 'paid', 'credited'];

interface Props {
  status: InvoiceStatus | undefined;
  /** Null while the search field is hidden. */
  search: string | null;
  overdueCount: number;
  menuActions: SheetAction[];
  onChangeStatus(status: InvoiceStatus | undefined): void;
  onChangeSearch(search: string | null): void;
}

export function InvoiceListHeader({
  status,
  search,
  overdueCount,
  menuActions,
  onChangeStatus,
  onChangeSearch,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function getStatusLabel(value: InvoiceStatus): string {
    const label = t(`common.status.${value}`);
    return value === 'overdue' && overdueCount > 0 ? `${label} ${overdueCount}` : label;
  }

  return (
    <>
      <ScreenHeader
        title={t('invoices.title')}
        actions={
          <>
            <IconButton
              icon={search === null ? 'magnify' : 'magnify-close'}
              label={t(search === null ? 'invoices.search' : 'invoices.closeSearch')}
              onPress={() => onChangeSearch(search === null ? '' : null)}
            />
            <IconButton
              icon="plus"
              label={t('invoices.new')}
              onPress={() => navigation.navigate('InvoiceBuilder', {})}
            />
            <IconButton
              icon="dots-vertical"
              label={t('common.moreActions')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      >
        {search !== null && (
          <SearchField
            autoFocus
            placeholder={t('invoices.searchPlaceholder')}
            value={search}
            onChange={onChangeSearch}
          />
        )}
        <FilterPills
          label={t('invoices.statusFilter')}
          value={status}
          onChange={onChangeStatus}
          options={[
            { value: undefined, label: t('common.all') },
            ...STATUSES.map(value => ({ value, label: getStatusLabel(value) })),
          ]}
        />
      </ScreenHeader>
      <ActionSheet
        isVisible={isMenuOpen}
        title={t('invoices.title')}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
