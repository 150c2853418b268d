import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { runCommand, SetupError } from './core/setup-error';
import { planTrips } from './modules/planner/solver/solver';
import type { PlanProblem, UnplannedReason } from './modules/planner/solver/solver.interface';
import { readVrplibProblem, writeVrplibSolution } from './modules/planner/vrplib/vrplib';
import { VrplibError } from './modules/planner/vrplib/vrplib.parser';

const LARGEST_FILE_MB = 5;

const USAGE = `Usage: npm run -s plan:check -- FILE.vrp [OPTION]...
Plans a VRPLIB problem for the least distance, and prints its routes and cost.

  --seconds N  the longest that the search may take (5)
  --seed N     a whole number that fixes its random choices (1)`;

const REASONS: Record<UnplannedReason, string> = {
  too_heavy: 'its demand is above the capacity',
  window_unreachable: 'its window closes before a vehicle can arrive',
  no_room: 'no vehicle has room left',
  no_time: 'no vehicle has time for it',
};

const readArguments = (): { path: string; seconds: number; seed: number } => {
  try {
    const { values, positionals } = parseArgs({
      allowPositionals: true,
      options: {
        seconds: { type: 'string', default: '5' },
        seed: { type: 'string', default: '1' },
      },
    });
    const [path] = positionals;
    const seconds = Number(values.seconds);
    if (!path || positionals.length > 1) throw new Error('Name one file.');
    if (!Number.isFinite(seconds) || seconds <= 0)
      throw new Error('--seconds must be a number above 0.');
    if (!/^\d{1,9}$/.test(values.seed))
      throw new Error('--seed must be a whole number of up to 9 digits.');
    return { path, seconds, seed: Number(values.seed) };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
};

const loadProblem = async (path: string): Promise<PlanProblem> => {
  const mostBytes = LARGEST_FILE_MB * 1_000_000;
  // npm runs a script from the project's root, wherever it was called.
  const stream = createReadStream(resolve(process.env.INIT_CWD ?? '', path), { end: mostBytes });
  const bytes = await buffer(stream).catch(error => {
    throw new SetupError(`Cannot read ${path} (${error.code}).`);
  });
  if (bytes.length > mostBytes) throw new SetupError(`${path} is over ${LARGEST_FILE_MB} MB.`);
  try {
    return readVrplibProblem(bytes.toString());
  } catch (error) {
    throw error instanceof VrplibError ? new SetupError(`${path}: ${error.message}`) : error;
  }
};

await runCommand(async () => {
  const { path, ...limits } = readArguments();
  const problem = await loadProblem(path);
  const plan = await planTrips(problem, limits);
  const faults = plan.unplanned.map(
    ({ stopId, reason }) => `Customer ${stopId}: ${REASONS[reason]}.`,
  );
  if (faults.length > 0)
    throw new SetupError([`${path}: found no plan that serves everyone.`, ...faults].join('\n'));
  console.log(writeVrplibSolution(problem, plan));
});
