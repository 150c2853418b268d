import type { Page } from '@playwright/test';

/** Finds things by the exact words that a person sees. Screens beneath the top one do not count. */
export const findersOf = (page: Page) => {
  const role = (kind, name: string | RegExp) => page.getByRole(kind, { name, exact: true });
  return {
    page,
    role,
    button: (name: string | RegExp) => role('button', name),
    text: (words: string | RegExp) =>
      page.getByText(words, { exact: true }).filter({ visible: true }),
    field: (label: string | RegExp) =>
      page
        .getByLabel(label, { exact: true })
        .and(page.locator('input, textarea, select'))
        .filter({ visible: true }),
  };
};
