import { expect } from '@playwright/test';
import { act } from './tower-dialogs';

export const stopRows = tower => tower.role('grid', /^(Stops|Paradas)$/).locator('.stop-row');

export const stopRow = (tower, customer) => stopRows(tower).filter({ has: tower.text(customer) });

/** Opens a stop on the trip page, unless it is open, and gives its detail. */
export const openStop = async (tower, customer) => {
  const row = stopRow(tower, customer).first();
  if (!(await row.getAttribute('aria-current'))) await row.getByText(customer).click();
  const stop = tower.role('article', customer);
  await expect(stop).toBeVisible();
  return stop;
};

export const actOnStop = async (tower, customer, task) => {
  await openStop(tower, customer);
  await act(tower, customer, task);
};
