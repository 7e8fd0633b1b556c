import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadFileQuery } from '../../../services/api';
import { PdfPreview, Screen, ScreenHeader, Segments } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { INVOICE_LAYOUTS } from '../invoiceLayouts';

export function SampleInvoiceScreen({
  route,
  navigation,
}: ScreenProps<'SampleInvoice'>): ReactElement {
  const { t } = useTranslation();
  const { layout } = route.params;
  const query = useDownloadFileQuery({
    path: '/company/sample-invoice',
    params: { layout },
    fileName: `sample-${layout}.pdf`,
  });
  return (
    <Screen>
      <ScreenHeader
        title={t('settings.layout.sample')}
        subtitle={t('settings.layout.sampleSubtitle')}
        leading="back"
      >
        <Segments
          label={t('settings.layout.title')}
          options={INVOICE_LAYOUTS.map(value => ({
            value,
            label: t(`settings.layout.${value}.name`),
          }))}
          value={layout}
          onChange={value => navigation.setParams({ layout: value })}
        />
      </ScreenHeader>
      <PdfPreview query={query} label={t('settings.layout.sample')} />
    </Screen>
  );
}
