const ROUTES = {
  group: ['@haulnote/contract/**/*.route'],
  // A route's name starts in lower case, and the schemas beside it do not.
  importNamePattern: '^[a-z]',
  message: 'Declare the route in the module’s repository.',
};
const TOPICS = {
  group: ['**/core/repository'],
  importNamePattern: '^define',
  message: 'Only a repository pairs routes with topics.',
};
const API_CLIENT = {
  group: ['**/core/api.client'],
  importNames: ['callApi', 'saveFile'],
  message: 'Call the server through a repository.',
};
const CLIENTS = {
  group: ['**/core/*.client', '@tanstack/react-query'],
  allowTypeImports: true,
  message: 'Read a repository with useLiveQuery, or move this to a view-model or a hook.',
};
const DATA = {
  group: ['**/*.repository', '**/live-query.hook', '**/request.hook', '**/list.hook'],
  message: 'A screen gets its data from its view-model.',
};

const forbid = (files, patterns) => ({
  files: [`tower/src/{modules,navigation,shared}/**/${files}`],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

/** Holds the Tower to screen → view-model → repository → core. The last entry that matches a file wins. */
export const towerLayers = [
  forbid('*.ts', [ROUTES, TOPICS, API_CLIENT]),
  forbid('*.tsx', [ROUTES, TOPICS, CLIENTS]),
  forbid('*.screen.tsx', [ROUTES, TOPICS, CLIENTS, DATA]),
  forbid('*.repository.ts', [
    {
      group: ['**/*.component', '**/*.hook', '**/*.screen', '**/*.view-model', 'react'],
      message: 'A repository knows nothing of React.',
    },
  ]),
];
