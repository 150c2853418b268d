import { cityExtract, cityWays } from '../support/made-up-city';
import { encodeExtract } from '../support/osm-extract';
import { expect, test } from './support/fixtures';
import { inspectPage } from './support/inspect';
import { chooseFile, drawStreetsAs, expectStreetsIn, WHILE_TASK_RUNS } from './support/streets';

const LEVELS_FROM_STATE_TO_DISTRICT = 8;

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
  const frame = tower.text(/^In the frame: /);
  await expect(frame).toContainText('771 × 178 km', WHILE_TASK_RUNS);
  await expect(tower.button('Estimate this part')).toBeDisabled();
  await inspectPage(tower, 'streets-too-wide');
  for (let level = 0; level < LEVELS_FROM_STATE_TO_DISTRICT; level++) {
    const before = await frame.textContent();
    await tower.button('Zoom in').click();
    // Leaflet ignores a click that comes while it is still zooming.
    await expect(frame).not.toHaveText(before);
    await expect(tower.page.locator('.leaflet-zoom-anim')).toHaveCount(0);
  }
  await expect(frame).toHaveText('In the frame: 4 × 4 km');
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
