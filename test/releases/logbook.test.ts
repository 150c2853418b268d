import { expect, test } from 'vitest';
import { loadLogbooks } from '../../server/src/modules/journey';
import { RELEASES, upgradeServer } from './release';

const DAVI = '5dd1903c-40dd-42a8-a474-048b7859847a';

test('an upgrade from 1.0.0 dates the loss of a reassigned trip and of a cancelled one', async () => {
  const { db } = (await upgradeServer(RELEASES.find(({ version }) => version === '1.0.0')))
    .services;
  const { trips } = (await loadLogbooks(db, [DAVI], { from: Date.parse('2027-01-08') }))(DAVI);
  const cancelled = db.selectFrom('trips').select('closedAt').where('code', '=', 'T-200');
  const { closedAt } = await cancelled.executeTakeFirstOrThrow();
  expect(
    Object.fromEntries(trips.map(({ code, losses }) => [code, losses.map(({ at }) => at)])),
  ).toEqual({
    'E-100': [],
    'T-200': [closedAt],
    'T-300': ['2027-01-08T01:38:45.649Z'],
    'E-400': [],
  });
});
