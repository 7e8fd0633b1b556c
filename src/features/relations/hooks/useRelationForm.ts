import { z } from 'zod';
import {
  useCreateRelationMutation,
  useUpdateRelationMutation,
  type Relation,
} from '../../../services/api';
import { useProfile } from '../../../services/session';
import { optionalText, requiredText, useApiForm, type ApiForm } from '../../../shared/forms';
import { directPriceDefaults, directPriceShape } from '../components/DirectPriceFields';
import { formatPhone } from '../relationText';

const schema = z.object({
  kind: z.enum(['customer', 'client']),
  name: requiredText,
  street: requiredText,
  postcode: requiredText,
  city: requiredText,
  country: z.string(),
  contactPerson: optionalText,
  email: optionalText,
  phone: optionalText,
  vatNumber: optionalText,
  cocNumber: optionalText,
  parentClientId: z.string().nullable(),
  paysOnSite: z.boolean(),
  invoicePerCustomer: z.boolean(),
  announceEmail: z.boolean(),
  announceSms: z.boolean(),
  leadDays: z.number().nullable(),
  ...directPriceShape,
});

export type RelationForm = ApiForm<z.input<typeof schema>, z.output<typeof schema>>;

interface Options {
  /** The relation to edit; without it the form creates one. */
  relation?: Relation;
  /** Values that a new relation starts with. */
  initialValues?: Partial<z.input<typeof schema>>;
  onSaved(relation: Relation): void;
}

export function useRelationForm({ relation, initialValues, onSaved }: Options): RelationForm {
  const companyCountry = useProfile()?.country ?? 'NL';
  const [createRelation] = useCreateRelationMutation();
  const [updateRelation] = useUpdateRelationMutation();

  function saveRelation({ amountCents, priceIncludesVat, ...values }: z.output<typeof schema>) {
    const isCustomer = values.kind === 'customer';
    const fields = { ...values, parentClientId: isCustomer ? values.parentClientId : null };
    if (relation) {
      return updateRelation({ relationId: relation.id, relationPatch: fields }).unwrap();
    }
    const firstObject = isCustomer && { withObject: true, amountCents, priceIncludesVat };
    return createRelation({ relationInput: { ...fields, ...firstObject } }).unwrap();
  }

  return useApiForm({
    schema,
    defaultValues: {
      kind: relation?.kind ?? 'customer',
      name: relation?.name ?? '',
      street: relation?.street ?? '',
      postcode: relation?.postcode ?? '',
      city: relation?.city ?? '',
      country: relation?.country ?? companyCountry,
      contactPerson: relation?.contactPerson ?? '',
      email: relation?.email ?? '',
      phone: formatPhone(relation?.phone ?? ''),
      vatNumber: relation?.vatNumber ?? '',
      cocNumber: relation?.cocNumber ?? '',
      parentClientId: relation?.parentClientId ?? null,
      paysOnSite: relation?.paysOnSite ?? false,
      invoicePerCustomer: relation?.invoicePerCustomer ?? false,
      announceEmail: relation?.announceEmail ?? true,
      announceSms: relation?.announceSms ?? false,
      leadDays: relation?.leadDays ?? null,
      ...directPriceDefaults,
      ...initialValues,
    },
    save: saveRelation,
    onSaved,
  });
}
