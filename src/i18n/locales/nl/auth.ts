import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  subtitle: 'Log in op je account',
  email: 'E-mail',
  password: 'Wachtwoord',
  signIn: 'Inloggen',
  createAccount: 'Account aanmaken',
  forgotPassword: 'Wachtwoord vergeten?',
};
