import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bareAccessKey, hasRightCheckDigit, isAccessKey } from '../access-key.rule';
import { inWorkingOrder } from '../delivery.rule';
import { acceptanceStageOf, checkNote, checkPartialQuantities } from '../note.rule';
import { toMobileNumber } from '../phone.rule';

const bare = {
  outcome: 'delivered',
  occurrence: null,
  attachments: [],
  isSigned: false,
  isAcceptanceRequested: false,
};
const many = (kind, count) => Array(count).fill({ kind });

test.each([
  [{}, { signatureKey: 'proof_required' }],
  [{ isSigned: true, attachments: [...many('photo', 10), ...many('file', 5)] }, {}],
  [{ isAcceptanceRequested: true }, {}],
  [{ isSigned: true, attachments: many('photo', 11) }, { attachments: 'too_many:10' }],
  [{ isSigned: true, attachments: many('file', 6) }, { attachments: 'too_many:5' }],
  [{ outcome: 'refused' }, { occurrenceCode: 'occurrence_required' }],
  [{ outcome: 'attempted' }, { occurrenceCode: 'occurrence_required' }],
  [
    { outcome: 'partial', occurrence: { requiresPhoto: true }, attachments: many('file', 1) },
    { attachments: 'photo_required' },
  ],
])('note %# has the right problems', (facts, problems) => {
  expect(checkNote({ ...bare, ...facts })).toEqual(problems);
});

test('a partial delivery is valid exactly when something is short and nothing is over', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { maxLength: 4 }), pairs => {
      const ordered = pairs.map(([tenths], id) => ({ id, quantity: `0.${tenths}0` }));
      const delivered = pairs.map(([, tenths], id) => ({ id, deliveredQuantity: `0.${tenths}` }));
      const isValid = pairs.some(([a, b]) => b < a) && pairs.every(([a, b]) => b <= a);
      expect(Object.keys(checkPartialQuantities(delivered, ordered)).length === 0).toBe(isValid);
    }),
  );
});

test('an attempted stop moves behind the untried ones, and resolved stops go last', () => {
  const attemptAt = hour => ({
    outcome: 'attempted',
    tripId: 't',
    createdAt: `2027-01-07T${hour}:00:00Z`,
  });
  const stops = [
    { status: 'delivered' },
    { notes: [attemptAt(12)] },
    { notes: [attemptAt(11)] },
    {},
    { notes: [{ ...attemptAt(10), tripId: 'earlier' }] },
  ];
  const ordered = inWorkingOrder(
    stops.map((stop, id) => ({ id, tripId: 't', status: 'pending', notes: [], ...stop })),
  );
  expect(ordered.map(({ id }) => id)).toEqual([3, 4, 2, 1, 0]);
});

test('a link expires only while it is unanswered', () => {
  const sent = {
    acceptanceStatus: 'pending',
    acceptanceMessage: 'sent',
    acceptanceExpiresAt: new Date(1000).toISOString(),
  };
  expect([999, 1000].map(now => acceptanceStageOf(sent, now))).toEqual(['sent', 'expired']);
  expect(acceptanceStageOf({ ...sent, acceptanceStatus: 'accepted' }, 2000)).toBe('accepted');
});

test.each([
  ['(21) 99876-5432', '+5521998765432'],
  ['021 99876 5432', '+5521998765432'],
  ['+351 912 345 678', '+351912345678'],
  ['5432', null],
  ['99876-5432', null],
  ['(21) 99876-543', null],
  ['(21) 7876-5432', null],
  ['(21) 2637-0001', null],
  ['+1 213 373 4253', '+12133734253'],
])('“%s” typed in Brazil is %s', (typed, number) => {
  expect(toMobileNumber(typed, 'BR')).toBe(number);
});

test.each([
  ['3517 0458 7165 2300 0119 5500 1000 0000 1210 0012 3458', true],
  ['NFe52060412abc34501de35550120000007801267301610', true],
  ['35170358716523000119550010000000301000000306', false],
])('the key %s has a right check digit: %s', (printed, isRight) => {
  expect(isAccessKey(bareAccessKey(printed))).toBe(true);
  expect(hasRightCheckDigit(bareAccessKey(printed))).toBe(isRight);
});
