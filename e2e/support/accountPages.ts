import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { listMessages, type Login } from './devServer';

export function createUnusedLogin(name: string): Login {
  return { email: `${name}@${randomUUID().slice(0, 8)}.example`, password: 'a longer password' };
}

/** Opens the link in the only e-mail that recipient has received with linkPath. */
export async function openEmailedLink(
  page: Page,
  recipient: string,
  linkPath: string,
): Promise<void> {
  async function findLink(): Promise<string | undefined> {
    const words = (await listMessages(recipient)).flatMap(({ body }) => body.split(/\s/));
    return words.find(word => word.includes(`${linkPath}?`));
  }
  await expect.poll(findLink).toBeDefined();
  await page.goto(String(await findLink()));
}

/** Fills the fields of an account page by name, which is the same in each language, and submits. */
export async function submitAccountPage(
  page: Page,
  valuesByName: Record<string, string> = {},
): Promise<void> {
  for (const [name, value] of Object.entries(valuesByName)) {
    await page.locator(`[name=${name}]`).fill(value);
  }
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

export async function submitSignUp(page: Page, { email, password }: Login): Promise<void> {
  await page.getByRole('radio', { name: /Nederland|Netherlands/ }).check();
  await submitAccountPage(page, { companyName: 'Helder & Zn', name: 'Noor Maes', email, password });
}
