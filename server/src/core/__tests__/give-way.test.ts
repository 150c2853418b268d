import { expect, test } from 'vitest';
import { createGiveWay } from '../give-way';

/** A machine that is this idle at each look, and then as at the last. */
const machineOf = idleShares => {
  const machine = { looks: 0, idle: 0, all: 0, isLooking: false };
  const readTimes = () => {
    if (machine.isLooking) {
      machine.idle += 100 * (idleShares[machine.looks++] ?? idleShares.at(-1));
      machine.all += 100;
    }
    machine.isLooking = !machine.isLooking;
    return { ...machine };
  };
  return { machine, readTimes };
};

test('a job waits until the cores have room', async () => {
  const { machine, readTimes } = machineOf([0, 0.1, 0.6]);
  await createGiveWay(10_000, () => false, readTimes)();
  expect(machine.looks).toBe(3);
});

test('a machine that stays busy holds a job up only once', async () => {
  const { machine, readTimes } = machineOf([0]);
  const giveWay = createGiveWay(300, () => false, readTimes);
  await giveWay();
  await giveWay();
  expect(machine.looks).toBe(3);
});

test('a job that has to hurry leaves its pause, and takes no other', async () => {
  const { machine, readTimes } = machineOf([0]);
  const giveWay = createGiveWay(10_000, () => machine.looks >= 2, readTimes);
  await giveWay();
  await giveWay();
  expect(machine.looks).toBe(2);
});
