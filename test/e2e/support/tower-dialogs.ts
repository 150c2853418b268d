import { expect } from '@playwright/test';

export const act = async (tower, customer, task) => {
  await tower.button(`Actions for ${customer}`).click();
  await tower.role('menuitem', task).click();
};

export const confirm = async ({ page }, name) => {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

export const choose = async (tower, label, option) => {
  await tower.page.getByRole('dialog').locator(tower.field(label)).click();
  await tower.role('option', option).click();
};
