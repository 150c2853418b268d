import { createTestStorage } from '../support/server';
import { UPGRADES } from './coverage';
import { openScenario } from './scenario';
import * as present from './versions/present';
import { loadReleased } from './versions/released';

const STEPS = 80;

const openScenarios = (version, server, seed: number, report) =>
  Promise.all(
    [1, 2, 3, 4].map(phone => openScenario(version, server, `${seed}, phone ${phone}`, report)),
  );

/** Four phones at once, with the present app and server. */
export const runPlainRound = async (server, seed: number, report) => {
  const scenarios = await openScenarios(present, server, seed, report);
  await Promise.all(scenarios.map(scenario => scenario.drive(STEPS).then(scenario.finish)));
};

/** Half of a round, with the app upgraded in its middle if an upgrade is named. */
const driveHalf = async (scenario, appUpgrade: string | false) => {
  await scenario.drive(STEPS / 4);
  if (appUpgrade) {
    await scenario.loseRepliesBefore(appUpgrade);
    scenario.upgradeApp(present);
  }
  await scenario.drive(STEPS / 4);
};

/** Four phones and a server start as released. Two apps are upgraded before the server, and two after. */
export const runUpgradeRound = async (seed: number, report) => {
  const released = await loadReleased();
  const { environment, remove } = await createTestStorage();
  let server;
  try {
    server = await released.startServer(environment);
    const PORT = new URL(server.url).port;
    const scenarios = await openScenarios(released, server, seed, report);
    const onEachPhone = act =>
      Promise.all(scenarios.map((scenario, index) => act(scenario, index % 2 === 0)));

    await onEachPhone(async (scenario, isAppFirst) => {
      await driveHalf(scenario, isAppFirst && UPGRADES.appFirst);
      await scenario.loseRepliesBefore(isAppFirst ? UPGRADES.serverSecond : UPGRADES.serverFirst);
    });

    await server.stop();
    server = undefined;
    server = await present.startServer({ ...environment, PORT });

    await onEachPhone(async (scenario, isAppFirst) => {
      scenario.upgradeOffice(present);
      await driveHalf(scenario, !isAppFirst && UPGRADES.appSecond);
      await scenario.finish();
    });
  } finally {
    await server?.stop();
    await remove();
  }
};
