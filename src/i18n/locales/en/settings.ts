export const settings = {
  more: 'More',
  roles: {
    admin: 'Owner',
    employee: 'Employee',
  },
  signOut: 'Sign out',
};
