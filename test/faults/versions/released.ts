import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { checkOut } from './check-out';

const RELEASE = {
  name: '1.0.0',
  commit: '9fa3bc7d7237ded7ab59c3514bd22ab9ea7ad023',
  workspaces: ['contract'],
};

// Paths and names in this file are that commit's. They stay as they are when the present code moves.
const FILES = [
  'contract/src/accounts/account.route.ts',
  'contract/src/accounts/driver.route.ts',
  'contract/src/deliveries/delivery.rule.ts',
  'contract/src/planning/planning.route.ts',
  'contract/src/planning/stop.route.ts',
  'contract/src/planning/stop.rule.ts',
  'server/src/server.ts',
  'src/core/transport.ts',
  'src/launch.ts',
  'src/modules/deliveries/note-draft.rule.ts',
  'src/store/outbox/outbox.rule.ts',
  'src/store/outbox/outbox.selector.ts',
  'src/store/trips/trips.selector.ts',
  'test/support/carrier.ts',
  'test/support/fake-device.ts',
];

/** The released app and server, under the names that `present.ts` exports. */
export const loadReleased = async () => {
  const folder = checkOut(RELEASE);
  const code = {};
  for (const file of FILES) Object.assign(code, await import(join(folder, file)));
  return {
    ...code,
    kindNames: [
      'start',
      'end',
      'note',
      'attachment',
      'acceptance',
      'hand_back',
      'journey_event',
      'expense',
      'chat_message',
    ],
    kindNameOf: item => item.entity,
    newItem: (entity, fields) => ({ id: randomUUID(), entity, ...fields }),
    editBody: (from, to) => ({ from, to }),
  };
};
