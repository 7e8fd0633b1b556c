import type { Company, Profile, User } from '../../../src/services/api';

export const PASSWORD = 'correct password';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    companyId: 'company-1',
    role: 'admin',
    name: 'Marit Kuipers',
    email: 'marit@example.com',
    language: 'en',
    overdueEmail: true,
    companyName: 'Glashelder Zwolle',
    country: 'NL',
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-2',
    role: 'employee',
    name: 'Daan Visser',
    email: 'daan@example.com',
    active: true,
    invitationPending: false,
    capacityMinutes: [480, 480, 480, 480, 480, 0, 0],
    ...overrides,
  };
}

export function buildCompany(overrides: Partial<Company> = {}): Company {
  return {
    id: 'company-1',
    name: 'Glashelder Zwolle',
    country: 'NL',
    language: 'nl',
    street: 'Ceintuurbaan 14',
    postcode: '8024 AA',
    city: 'Zwolle',
    phone: null,
    replyToEmail: null,
    legalFooter: null,
    vatNumber: 'NL004495445B01',
    cocNumber: '69599084',
    iban: 'NL91ABNA0417164300',
    gAccountIban: null,
    invoicePrefix: 'F',
    invoicePrefixInUse: false,
    nextInvoiceNo: 1,
    paymentTermDays: 14,
    layout: 'windowCleaning',
    accountingLink: false,
    announceEmail: true,
    announceSms: false,
    ...overrides,
  };
}
