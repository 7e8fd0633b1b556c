import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvoiceListScreen } from '../../features/invoices';
import { RelationListScreen } from '../../features/relations';
import { MoreScreen } from '../../features/settings';
import { EmptyState, type IconName } from '../../shared/components';
import { useIsWideLayout } from '../../shared/hooks';

interface ListTabContent {
  List: ComponentType;
  icon: IconName;
  promptKey: ParseKeys;
}

/** The admin's tabs that, in the wide layout, stay beside the screens that they open. */
const LIST_TABS = {
  Relations: {
    List: RelationListScreen,
    icon: 'account-group-outline',
    promptKey: 'common.pane.chooseRelation',
  },
  Invoices: {
    List: InvoiceListScreen,
    icon: 'file-document-outline',
    promptKey: 'common.pane.chooseInvoice',
  },
  More: { List: MoreScreen, icon: 'tune-variant', promptKey: 'common.pane.chooseSubject' },
} satisfies Record<string, ListTabContent>;

export function findListTab(tabName: string): ListTabContent | undefined {
  return (LIST_TABS as Record<string, ListTabContent>)[tabName];
}

/** A tab's content: its list on a phone, and a prompt when WideFrame shows that list beside it. */
export function ListTab({ route }: { route: { name: keyof typeof LIST_TABS } }): ReactElement {
  const { t } = useTranslation();
  const { List, icon, promptKey } = LIST_TABS[route.name];
  return useIsWideLayout() ? <EmptyState icon={icon} title={t(promptKey)} /> : <List />;
}
