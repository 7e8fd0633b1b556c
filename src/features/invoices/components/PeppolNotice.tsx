import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components';

export function PeppolNotice(): ReactElement {
  const { t } = useTranslation();
  return <Banner tone="warning" icon="file-code-outline" text={t('accounting.ubl.peppolNotice')} />;
}
