import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { InvoiceDetailView } from '../components/detail/InvoiceDetailView';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { invoiceId } = route.params;
  return (
    <Screen>
      <InvoiceDetailView key={invoiceId} invoiceId={invoiceId} />
    </Screen>
  );
}
