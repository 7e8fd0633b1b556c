import { nanoid } from '@reduxjs/toolkit';
import type { Relation } from '../../../src/services/api';

export function buildRelation(overrides: Partial<Relation> = {}): Relation {
  return {
    id: nanoid(),
    kind: 'customer',
    name: 'Fam. Mulder',
    contactPerson: null,
    street: 'Kerkstraat 5',
    postcode: '8011 AB',
    city: 'Zwolle',
    country: 'NL',
    email: null,
    phone: null,
    vatNumber: null,
    cocNumber: null,
    announceEmail: true,
    announceSms: false,
    leadDays: null,
    parentClientId: null,
    parentClientName: null,
    paysOnSite: false,
    invoicePerCustomer: false,
    active: true,
    createdAt: '2027-01-01T10:00:00Z',
    nextVisitDate: null,
    nothingPlanned: false,
    overdueCents: 0,
    customerCount: 0,
    ...overrides,
  };
}
