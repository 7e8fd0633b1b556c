import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldError } from '../../../services/api';
import { Banner } from '../../../shared/components';
import { describeReason } from '../../../shared/forms';
import { isDetailName, MissingDetailsSheet, type DetailName } from './MissingDetailsSheet';

const COMPANY_PREFIX = 'company.';

interface Props {
  /** The server's field errors. Those that are not a detail of either party are ignored. */
  fields: FieldError[];
  /** The recipient; without it only the company's details are shown. */
  relationId?: string;
  onSaved?(): void;
}

function listMissingCompanyDetails(fields: FieldError[]): DetailName[] {
  return fields
    .filter(({ field }) => field.startsWith(COMPANY_PREFIX))
    .map(({ field }) => field.slice(COMPANY_PREFIX.length))
    .filter(isDetailName);
}

/** Names the details that block an invoice, each party's with a way to fill them in. */
export function MissingDetails({ fields, relationId, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ names: DetailName[]; relationId?: string }>();
  const companyNames = [...new Set(listMissingCompanyDetails(fields))];
  const recipientFields = fields.filter(({ field }) => isDetailName(field));
  const recipientNames = recipientFields.map(({ field }) => field).filter(isDetailName);
  return (
    <>
      {relationId && recipientFields.length > 0 ? (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={recipientFields.map(({ reason }) => describeReason(reason)).join(' ')}
          actionLabel={t('invoices.missing.fillIn')}
          onPress={() => setSheet({ names: recipientNames, relationId })}
        />
      ) : null}
      {companyNames.length > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          text={t('invoices.missing.company', {
            fields: companyNames.map(name => t(`invoices.missing.fields.${name}`)).join(', '),
          })}
          actionLabel={t('invoices.missing.fillIn')}
          onPress={() => setSheet({ names: companyNames })}
        />
      )}
      {sheet && (
        <MissingDetailsSheet
          {...sheet}
          onClose={() => setSheet(undefined)}
          onSaved={() => {
            setSheet(undefined);
            onSaved?.();
          }}
        />
      )}
    </>
  );
}
