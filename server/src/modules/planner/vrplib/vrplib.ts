import { symmetricMatrixOf, type TravelMatrix } from '@haulnote/contract/planner/travel.rule';
import type { ReceivingWindow } from '@haulnote/contract/planner/trip-evaluation.rule';
import type { Plan, PlanProblem } from '../solver/solver.interface';
import { parseVrplib, VrplibError, type VrplibFile } from './vrplib.parser';

const MOST_NODES = 5001;
const LARGEST_NUMBER = 10_000_000;
/** A problem with windows is measured to one decimal, so the planner gets it in tenths. */
const TENTHS = 10;

// Anything else may be a rule, and a plan that passed over it would be wrong.
const KNOWN_NAMES = new Set([
  'NAME',
  'COMMENT',
  'TYPE',
  'DIMENSION',
  'VEHICLES',
  'CAPACITY',
  'SERVICE_TIME',
  'EDGE_WEIGHT_TYPE',
  'NODE_COORD_TYPE',
  'DISPLAY_DATA_TYPE',
  'NODE_COORD_SECTION',
  'DEMAND_SECTION',
  'TIME_WINDOW_SECTION',
  'SERVICE_TIME_SECTION',
  'DEPOT_SECTION',
]);

const refuse = (message: string): never => {
  throw new VrplibError(message);
};

const checkSupported = ({ fields, sections }: VrplibFile): void => {
  const type = fields.get('TYPE') ?? 'CVRP';
  if (!['CVRP', 'VRPTW', 'CVRPTW'].includes(type))
    refuse(`TYPE ${type} is not supported; only CVRP, VRPTW and CVRPTW are.`);
  const weights = fields.get('EDGE_WEIGHT_TYPE') ?? 'EUC_2D';
  if (weights !== 'EUC_2D') refuse(`EDGE_WEIGHT_TYPE ${weights} is not supported; only EUC_2D is.`);
  for (const name of [...fields.keys(), ...sections.keys()])
    if (!KNOWN_NAMES.has(name)) refuse(`${name} is not supported.`);
  const depots = sections.get('DEPOT_SECTION')?.flatMap(row => row.numbers) ?? [];
  if (depots.some(node => Math.abs(node) !== 1)) refuse('Node 1 must be the only depot.');
};

const wholeField = (file: VrplibFile, name: string, least: number, most: number): number => {
  const text = file.fields.get(name) ?? refuse(`${name} is missing.`);
  if (!/^\d+$/.test(text) || Number(text) < least || Number(text) > most)
    refuse(`${name} must be a whole number from ${least} to ${most}.`);
  return Number(text);
};

/** A section's values for each node, in the order of the nodes. */
const nodeValues = (file: VrplibFile, name: string, size: number, width: number): number[][] => {
  const byNode = new Map<number, number[]>();
  for (const { line, numbers } of file.sections.get(name) ?? refuse(`${name} is missing.`)) {
    const [node = 0, ...values] = numbers;
    if (values.length !== width) refuse(`Line ${line} must hold ${width + 1} numbers.`);
    if (!Number.isInteger(node) || node < 1 || node > size)
      refuse(`Line ${line} names node ${node}, but the nodes are 1 to ${size}.`);
    if (byNode.has(node)) refuse(`Line ${line} gives node ${node} a second time.`);
    if (values.some(value => Math.abs(value) > LARGEST_NUMBER))
      refuse(`Line ${line} holds a number beyond ${LARGEST_NUMBER}.`);
    byNode.set(node, values);
  }
  return Array.from(
    { length: size },
    (_, n) => byNode.get(n + 1) ?? refuse(`${name} lacks node ${n + 1}.`),
  );
};

const nodeAmounts = (file: VrplibFile, name: string, size: number): number[] =>
  nodeValues(file, name, size, 1).map(([amount = 0], n) =>
    Number.isInteger(amount) && amount >= 0
      ? amount
      : refuse(`${name} must give node ${n + 1} a whole number of 0 or more.`),
  );

const readWindows = (file: VrplibFile, size: number): ReceivingWindow[] | undefined => {
  const name = 'TIME_WINDOW_SECTION';
  if (!file.sections.has(name) && !file.fields.get('TYPE')?.endsWith('TW')) return undefined;
  return nodeValues(file, name, size, 2).map(([from = 0, to = 0], n) =>
    from <= to
      ? { from: Math.round(from * TENTHS), to: Math.round(to * TENTHS) }
      : refuse(`The window of node ${n + 1} closes before it opens.`),
  );
};

const readServiceTimes = (file: VrplibFile, size: number): number[] => {
  if (file.sections.has('SERVICE_TIME_SECTION'))
    return nodeAmounts(file, 'SERVICE_TIME_SECTION', size);
  const time = file.fields.has('SERVICE_TIME')
    ? wholeField(file, 'SERVICE_TIME', 0, LARGEST_NUMBER)
    : 0;
  return Array.from({ length: size }, () => time);
};

const matrixOf = (points: number[][], hasWindows: boolean): TravelMatrix =>
  symmetricMatrixOf(points, (a, b) => {
    const exact = Math.sqrt((a[0]! - b[0]!) ** 2 + (a[1]! - b[1]!) ** 2);
    const length = hasWindows ? Math.floor(exact * TENTHS) : Math.round(exact);
    return { metres: length, seconds: length };
  });

/** Reads a CVRP or VRPTW problem. A stop's id is its number in a `.sol` file: its node less one. */
export const readVrplibProblem = (text: string): PlanProblem => {
  const file = parseVrplib(text);
  checkSupported(file);
  const size = wholeField(file, 'DIMENSION', 1, MOST_NODES);
  const capacity = wholeField(file, 'CAPACITY', 1, LARGEST_NUMBER);
  const fleet = file.fields.has('VEHICLES')
    ? wholeField(file, 'VEHICLES', 1, LARGEST_NUMBER)
    : size;
  const points = nodeValues(file, 'NODE_COORD_SECTION', size, 2);
  const loads = nodeAmounts(file, 'DEMAND_SECTION', size);
  const serviceTimes = readServiceTimes(file, size);
  const windows = readWindows(file, size);
  const day = windows?.[0];
  const nodes = loads.map((load, n) => ({
    id: String(n),
    load,
    serviceSeconds: serviceTimes[n]! * (windows ? TENTHS : 1),
    windows: windows ? [windows[n]!] : [],
  }));
  return {
    goal: 'least_distance',
    stops: nodes.slice(1),
    vehicles: Array.from({ length: Math.min(fleet, size) }, (_, n) => ({
      id: String(n + 1),
      capacity,
      startAt: day?.from ?? 0,
      workSeconds: day && day.to - day.from,
    })),
    matrix: matrixOf(points, windows !== undefined),
  };
};

/** The plan as a `.sol` file has it. */
export const writeVrplibSolution = ({ stops }: PlanProblem, { trips }: Plan): string => {
  const length = trips.reduce((sum, trip) => sum + trip.evaluation.metres, 0);
  const hasWindows = stops.some(stop => stop.windows.length > 0);
  return [
    ...trips.map((trip, n) => `Route #${n + 1}: ${trip.stopIds.join(' ')}`),
    `Cost ${hasWindows ? (length / TENTHS).toFixed(1) : length}`,
  ].join('\n');
};
