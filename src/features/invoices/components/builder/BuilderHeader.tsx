import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, Stepper } from '../../../../shared/components';

const STEPS = ['relation', 'work', 'recipient', 'send'] as const;

export function BuilderHeader({ step }: { step: (typeof STEPS)[number] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenHeader title={t('invoices.new')} leading="close">
      <Stepper
        steps={STEPS.map(name => t(`invoices.builder.steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
    </ScreenHeader>
  );
}
