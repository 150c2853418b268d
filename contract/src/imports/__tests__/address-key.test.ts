import { expect, test } from 'vitest';
import { ADDRESS_SPELLINGS } from '../../../../test/support/address-spellings';
import { groupBy } from '../../core/group-by.util';
import { addressKeyOf } from '../address-key.rule';

test('the spellings of one address share a key, and no other address has it', () => {
  expect([...groupBy(ADDRESS_SPELLINGS.flat(), addressKeyOf).values()]).toEqual(ADDRESS_SPELLINGS);
});
