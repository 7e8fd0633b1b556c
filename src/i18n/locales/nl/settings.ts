import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  more: 'Meer',
  roles: {
    admin: 'Eigenaar',
    employee: 'Medewerker',
  },
  signOut: 'Uitloggen',
};
