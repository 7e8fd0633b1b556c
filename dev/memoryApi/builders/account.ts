import type { Profile } from '../../../src/services/api';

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
