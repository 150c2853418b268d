import { cityExtract, cityWays, PORTO_ALEGRE_CENTRE, stopsWithin } from '../support/made-up-city';
import { encodeExtract } from '../support/osm-extract';
import { expect, test } from './support/fixtures';
import { inspectPage, inspectPhoneScreen } from './support/inspect';
import {
  addStreets,
  chooseFile,
  drawStreetsAs,
  expectStreetsIn,
  expectStreetsOffline,
  streetImagesIn,
  WHILE_TASK_RUNS,
} from './support/streets';

test('A carrier’s own streets reach the Tower and a phone with no signal, and leave both again', async ({
  carrier,
  tower,
  phone,
}) => {
  await addStreets(tower);
  await expectStreetsIn(tower.page);
  await inspectPage(tower, 'streets-drawn');

  const trip = await carrier.addTrip({ deliveries: stopsWithin(PORTO_ALEGRE_CENTRE, 3) });
  await phone.signIn(carrier.driver);
  await expectStreetsOffline(phone, trip);
  await inspectPhoneScreen(phone, 'streets-offline');

  await tower.button('Actions for Porto Alegre').click();
  await tower.role('menuitem', 'Rename').click();
  await tower.field('Region name').fill('Capital');
  await tower.button('Save').click();
  await tower.button('Actions for Capital').click();
  await chooseFile(tower, tower.role('menuitem', 'Replace with a new file'), cityExtract());
  await expect(tower.text(/Replaces Capital/)).toBeVisible();

  await tower.button('Actions for Capital').click();
  await tower.role('menuitem', 'Remove').click();
  await tower.button('Remove').click();
  await expect(tower.button('Upload extract')).toBeVisible();
  await expect(streetImagesIn(tower.page)).toHaveCount(0);
  await phone.set({ isOffline: false });
  await expect(streetImagesIn(phone.page.frameLocator('iframe'))).toHaveCount(0);
});

test('Bad map files are explained, and a state’s file is drawn in a part that the map frames', async ({
  tower,
}) => {
  const upload = (name, buffer) =>
    chooseFile(tower, tower.button('Upload extract'), {
      name,
      mimeType: 'application/octet-stream',
      buffer,
    });
  const state = encodeExtract({
    bounds: [-55.21, -30.84, -47.21, -29.24],
    ways: cityWays([-51.3, -30.08, -50.6, -30]),
  });
  await tower.visit('/settings/maps');

  await upload('map.osm', Buffer.from('<?xml version="1.0"?><osm/>'));
  await expect(tower.text(/not an OpenStreetMap .osm.pbf file/)).toBeVisible();
  await inspectPage(tower, 'streets-refused');
  await upload('half.osm.pbf', cityExtract().buffer.subarray(0, -100));
  await expect(tower.button('Discard file')).toBeVisible(WHILE_TASK_RUNS);
  await expect(tower.text(/damaged, cut short/)).toBeVisible();
  await inspectPage(tower, 'streets-damaged');
  await tower.button('Discard file').click();

  await upload('rio-grande-do-sul-latest.osm.pbf', state);
  await expect(tower.button('Estimate this part')).toBeDisabled(WHILE_TASK_RUNS);
  await inspectPage(tower, 'streets-too-wide');
  const smallPart = tower.text(/^In the frame: [1-5] × [1-5] km$/);
  // Leaflet ignores a click that comes while it is still zooming.
  while (!(await smallPart.isVisible())) await tower.button('Zoom in').click();
  await tower.button('Estimate this part').click();
  await expect(tower.text(/^About [\d.]+ [KM]B$/)).toBeVisible(WHILE_TASK_RUNS);
  await inspectPage(tower, 'streets-estimate');

  await drawStreetsAs(tower, 'Centro');
  // At the level that fits the part, the avenues are too short for their names.
  await tower.button('Zoom in').click();
  await expectStreetsIn(tower.page);
  await expect(tower.text(/^That part is on your maps/)).toBeVisible();
  await tower.page.setViewportSize({ width: 390, height: 844 });
  await inspectPage(tower, 'streets-part-drawn');
});
