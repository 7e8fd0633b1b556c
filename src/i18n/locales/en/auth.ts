export const auth = {
  subtitle: 'Sign in to your account',
  email: 'E-mail',
  password: 'Password',
  signIn: 'Sign in',
  createAccount: 'Create account',
  forgotPassword: 'Forgot password?',
};
