import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenHeader, Stepper } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { RelationStep } from '../components/RelationStep';
import { WorkStep } from '../components/WorkStep';

export function InvoiceBuilderScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceBuilder'>): ReactElement {
  const { t } = useTranslation();
  const [relationId, setRelationId] = useState(route.params.relationId);
  return (
    <Screen>
      <ScreenHeader title={t('invoices.new')} leading="close">
        <Stepper
          steps={[t('invoices.stepRelation'), t('invoices.stepWork'), t('invoices.stepSend')]}
          currentIndex={relationId ? 1 : 0}
        />
      </ScreenHeader>
      {relationId ? (
        <WorkStep
          relationId={relationId}
          onBack={() => setRelationId(undefined)}
          onCreated={invoiceId => navigation.replace('InvoiceDetail', { invoiceId })}
        />
      ) : (
        <RelationStep onSelect={setRelationId} />
      )}
    </Screen>
  );
}
