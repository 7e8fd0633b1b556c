import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Login } from './devServer';

type Role = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Operates the app as a user does: by role and visible name. */
export class AppPage {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  async submitSignIn({ email, password }: Login): Promise<void> {
    await this.page.goto('/app/');
    await this.fillFields({ [this.t('auth.email')]: email, [this.t('auth.password')]: password });
    await this.pressButton(this.t('auth.signIn'));
  }

  async signIn(login: Login): Promise<void> {
    await this.submitSignIn(login);
    await this.getControl('tab', this.t('settings.more')).waitFor();
  }

  async signOut(): Promise<void> {
    await this.openTab(this.t('settings.more'));
    await this.pressButton(this.t('settings.signOut'));
    await this.getControl('button', this.t('auth.signIn')).waitFor();
  }

  /** A string must match the whole name; pass a RegExp to match a part. */
  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getControl('button', name).click();
  }

  openTab(name: string): Promise<void> {
    return this.getControl('tab', name).click();
  }

  chooseOption(name: string | RegExp): Promise<void> {
    return this.getControl('radio', name).click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(valuesByLabel)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(value);
    }
  }
}
