import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetInvoiceQuery } from '../../../services/api';
import { PlaceholderScreen, Screen, ScreenHeader } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { formatCents } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { SendInvoiceView } from '../components/SendInvoiceView';
import { getInvoiceTitle } from '../invoiceText';

export function InvoiceSendScreen({ route, navigation }: ScreenProps<'InvoiceSend'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetInvoiceQuery(route.params);
  const invoice = query.currentData;
  if (!invoice) {
    return <PlaceholderScreen title={t('invoices.invoice')} query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={getInvoiceTitle(invoice)}
        subtitle={joinDetails(invoice.relationName, formatCents(invoice.totalCents))}
      />
      <SendInvoiceView invoice={invoice} onFinished={navigation.goBack} />
    </Screen>
  );
}
