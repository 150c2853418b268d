import { Trip } from '@haulnote/contract/trips/trip.schema';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { RELEASES, upgradePhone, upgradeServer } from './release';

const misfitsOf = trip => (v.safeParse(Trip, trip).issues ?? []).map(v.getDotPath);

// The types take a stored trip on trust, so only this notices a step missing from TRIP_MIGRATIONS.
test.each(RELEASES)('each trip that $version cached opens in the present shape', async release => {
  const server = await upgradeServer(release);
  for (const frozen of release.phones) {
    const phone = await upgradePhone(frozen, server.url);
    expect(frozen.shownTrips).not.toEqual([]);
    for (const { id } of frozen.shownTrips) {
      await phone.workspace().trips.recall(id);
      expect(misfitsOf(phone.state().trips[id])).toEqual([]);
    }
  }
});
