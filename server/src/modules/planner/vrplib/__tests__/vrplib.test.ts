import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { planTrips } from '../../solver/solver';
import { readVrplibProblem, writeVrplibSolution } from '../vrplib';

const PLAIN = `NAME : two shops
TYPE : CVRP
DIMENSION : 3
EDGE_WEIGHT_TYPE : EUC_2D
CAPACITY : 10
NODE_COORD_SECTION
1 0 0
2 4 4
3 8 0
DEMAND_SECTION
1 0
2 5
3 5
DEPOT_SECTION
1
-1
EOF
`;

const WITH_WINDOWS = PLAIN.replace('CVRP', 'VRPTW\nSERVICE_TIME : 2').replace(
  'DEPOT_SECTION',
  'TIME_WINDOW_SECTION\n1 0 100\n2 0 50\n3 0 8\nDEPOT_SECTION',
);

const solutionOf = async (text: string) => {
  const problem = readVrplibProblem(text);
  return writeVrplibSolution(problem, await planTrips(problem, { iterations: 1000 }));
};

describe('a VRPLIB problem', () => {
  it('has its distances rounded to whole numbers', async () => {
    expect(await solutionOf(PLAIN)).toMatch(/^Route #1: (1 2|2 1)\nCost 20$/);
  });

  it('has them cut to one decimal when it has windows', async () => {
    expect(await solutionOf(WITH_WINDOWS)).toBe('Route #1: 2 1\nCost 19.2');
  });

  it('counts service time against the depot’s closing', async () => {
    expect(await solutionOf(WITH_WINDOWS.replace('1 0 100', '1 0 23'))).toMatch(
      /#2: \d\nCost 27.2$/,
    );
  });

  it('reads the same with a byte order mark, tabs and Windows line ends', () => {
    const saved = `\uFEFF${PLAIN.replaceAll(' ', '\t').replaceAll('\n', '\t\r\n')}`;
    expect(readVrplibProblem(saved)).toEqual(readVrplibProblem(PLAIN));
  });

  it.each([
    ['DIMENSION is missing.', PLAIN, ''],
    ['Line 1 is not VRPLIB', 'NAME :', 'Route #1:'],
    ['TYPE TSP is not supported', 'CVRP', 'TSP'],
    ['TIME_WINDOW_SECTION is missing.', 'CVRP', 'VRPTW'],
    ['EDGE_WEIGHT_TYPE GEO is not supported', 'EUC_2D', 'GEO'],
    ['DISTANCE is not supported.', 'NAME', 'DISTANCE'],
    ['Line 5 gives CAPACITY a second time.', 'NAME', 'CAPACITY'],
    ['DIMENSION must be a whole number from 1 to 5001.', ': 3', ': 900000'],
    ['Line 8 holds something other than numbers.', '2 4 4', '2 4,5 4'],
    ['Line 8 must hold 3 numbers.', '2 4 4', '2 4'],
    ['Line 8 holds a number beyond', '2 4 4', '2 4 1e12'],
    ['Line 8 names node 7, but the nodes are 1 to 3.', '2 4 4', '7 4 4'],
    ['Line 9 gives node 3 a second time.', '2 4 4', '3 4 4'],
    ['DEMAND_SECTION lacks node 3.', '3 5\n', ''],
    ['DEMAND_SECTION must give node 3 a whole number', '3 5', '3 -5'],
    ['Node 1 must be the only depot.', '1\n-1', '2\n-1'],
  ])('is refused with “%s”', (message, good, bad) => {
    expect(() => readVrplibProblem(PLAIN.replace(good, bad))).toThrow(message);
  });
});

describe('plan:check', () => {
  const check = (text: string, ...options: string[]) => {
    const folder = mkdtempSync(join(tmpdir(), 'haulnote-plan-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(join(folder, 'a.vrp'), text);
    const command = ['--import', 'tsx', 'server/src/check-plan.cli.ts', 'a.vrp', ...options];
    const env = { ...process.env, INIT_CWD: folder };
    return spawnSync(process.execPath, command, { encoding: 'utf8', env });
  };

  it('prints the routes and their cost', () => {
    expect(check(WITH_WINDOWS, '--seconds', '5')).toMatchObject({
      status: 0,
      stdout: 'Route #1: 2 1\nCost 19.2\n',
    });
  });

  it.each([
    ['a bad file', '', [], 'a.vrp: DIMENSION is missing.\n'],
    ['a bad option', PLAIN, ['--seconds', 'soon'], '--seconds must be a number above 0.'],
    ['an unserved customer', PLAIN.replace('3 5', '3 11'), [], 'Customer 2: its demand is above'],
  ])('fails on %s, and prints no cost', (_, text, options, message) => {
    expect(check(text, ...options)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});
