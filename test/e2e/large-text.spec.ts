import { cityStops } from '../../dev/demo/stops';
import { SCREENS } from '../phone/screens';
import { expect, test } from './support/fixtures';
import { inspectLargeText } from './support/large-text';

/** Runs in the page: the outermost navigator above an element. */
const navigationAbove = element => {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
  let navigation;
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return)
    navigation = fiber.memoizedProps?.navigation ?? navigation;
  return navigation;
};

test('No screen cuts a word or a figure at 200% text, and each follows the phone’s region', async ({
  carrier,
  newPhone,
}) => {
  test.slow();
  const { driver } = carrier;
  const trip = await carrier.addTrip({ code: 'LA-1045', deliveries: cityStops(3, 2, 4) });
  const [recorded, pending] = trip.deliveries;
  const at = new Date(Date.now() - 135 * 60_000).toISOString();
  await driver.start(trip, { at });
  await driver.log(trip, { at });
  await driver.spend(trip, { category: 'parking', amount: '12500.00' });
  const note = await driver.deliver(recorded, { photos: 1 });
  const ids = {
    tripId: trip.id,
    recordedStopId: recorded.id,
    pendingStopId: pending.id,
    noteId: note.id,
  };

  for (const [locale, total] of [
    ['pt-BR', /12\.500,00/],
    ['es-MX', /12,500\.00/],
  ]) {
    const phone = await newPhone({ locale });
    await phone.signIn(driver);
    const navigation = await phone.text(trip.code).evaluateHandle(navigationAbove);
    for (const [name, { params }] of Object.entries(SCREENS)) {
      const left = await phone.page.getByRole('heading').first().elementHandle();
      await navigation.evaluate((stack, route) => stack.reset({ routes: [route] }), {
        name,
        params: params?.(ids),
      });
      await left.waitForElementState('hidden');
      await expect(phone.page.getByRole('heading').first()).toBeVisible();
      await expect(phone.role('progressbar', /^Ca\w+ando$/)).toHaveCount(0);
      if (name === 'Expenses') await expect(phone.role('heading', total)).toBeVisible();
      await inspectLargeText(phone, `${locale}-${name}`);
    }
  }
});
