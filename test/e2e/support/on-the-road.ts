/** A trip in progress, open on the signed-in phone. */
export const onTheRoad = async (carrier, phone, plan = {}) => {
  const trip = await carrier.addTrip(plan);
  await carrier.driver.start(trip);
  await phone.signIn(carrier.driver);
  await phone.openTrip(trip);
  await phone.button('End trip').waitFor();
  return trip;
};

export const chooseOccurrence = async (phone, label) => {
  await phone.button(/^Occurrence/).click();
  await phone.role('radio', label).click();
};

export const recordSigned = async phone => {
  await phone.button('Record delivery').click();
  await phone.sign();
  await phone.button('Save').click();
};

/** Counts every touch from here on, except the strokes of a signature. */
export const countTaps = async phone => {
  await phone.page.evaluate(() => {
    window.taps = 0;
    addEventListener(
      'pointerdown',
      ({ target }) => target.matches('canvas') || window.taps++,
      true,
    );
  });
  return () => phone.page.evaluate(() => window.taps);
};
