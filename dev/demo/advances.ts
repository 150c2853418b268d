import { randomUUID } from 'node:crypto';
import { listExpenses, reviewExpense } from '@haulnote/contract/expenses/review.route';
import { createAdvance } from '@haulnote/contract/settlement/settlement.route';
import { listTrips } from '@haulnote/contract/trips/trip.route';
import type { DemoStep } from './demo.interface';

const ADVANCES = { available: '300.00', in_progress: '150.00', finished: '100.00' };

/** Hands each driver money for the road, and reviews what the finished trips spent. */
export const seedAdvances: DemoStep = async ({ drivers, operator }) => {
  const trips = await Promise.all(drivers.map(driver => driver.call(listTrips)));
  for (const { id, driverId, status } of trips.flat()) {
    if (!driverId || status === 'cancelled') continue;
    await operator.call(createAdvance, {
      params: { id },
      body: { id: randomUUID(), driverId, amount: ADVANCES[status], note: 'Pix' },
    });
    if (status !== 'finished') continue;
    for (const expense of (await operator.call(listExpenses, { query: { tripId: id } })).rows) {
      await operator.call(reviewExpense, {
        params: { id: expense.id },
        body: { from: expense, to: { reviewStatus: 'approved' } },
      });
    }
  }
};
