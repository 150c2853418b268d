// The modules that each module may import, through their index.ts. The linter refuses a cycle.
export default {
  background: ['catalog'],
  chat: ['catalog'],
  deliveries: ['catalog', 'sync-status', 'trips'],
  expenses: ['catalog', 'closing', 'sync-status', 'trips'],
  journey: ['catalog', 'sync-status', 'trips'],
  loading: ['catalog', 'trips'],
  locations: ['catalog'],
  map: ['catalog', 'trips'],
  privacy: ['catalog'],
  problems: [],
  profile: ['catalog', 'sync-status'],
  'sync-status': ['catalog'],
  timesheets: ['catalog', 'journey'],
  trips: ['catalog', 'locations', 'problems', 'closing', 'sync-status'],
};
