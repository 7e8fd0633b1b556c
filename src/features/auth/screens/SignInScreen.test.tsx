import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createRuntime, fillFields, pressControl, renderApp } from '../../../../dev/jest/renderApp';
import { PASSWORD } from '../../../../dev/memoryApi/builders/account';
import { MemoryApi } from '../../../../dev/memoryApi/MemoryApi';

async function signIn(server: MemoryApi, email: string) {
  renderApp(await createRuntime(server));
  await fillFields({ 'E-mail': email, Password: PASSWORD });
  await pressControl('button', 'Sign in');
}

test('an unknown e-mail address is told to create the account online', async () => {
  await signIn(new MemoryApi(), 'nobody@example.com');

  expect(await screen.findByText(/Create the account online first/)).toBeOnTheScreen();
});

test.each([
  ['admin', 'Planning'],
  ['employee', 'Today'],
] as const)('an %s starts on the %s tab', async (role, expectedTab) => {
  const server = new MemoryApi();
  server.fixtures.profile.role = role;

  await signIn(server, server.fixtures.profile.email);

  expect(await screen.findByRole('tab', { name: expectedTab })).toBeSelected();
});

test.each([
  ['Create account', 'http://api.test/signup?lang=en'],
  ['Forgot password?', 'http://api.test/forgot-password?lang=en'],
])('"%s" opens its page in the language of the app', async (label, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  renderApp(await createRuntime(new MemoryApi()));

  await pressControl('button', label);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
