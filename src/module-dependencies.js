// The modules that each module may import, through their index.ts. The linter refuses a cycle.
export default {
  background: ['catalog'],
  deliveries: ['catalog', 'sync', 'trips'],
  expenses: ['catalog', 'closing', 'sync', 'trips'],
  journey: ['catalog', 'sync', 'trips'],
  loading: ['catalog', 'trips'],
  location: ['catalog'],
  map: ['trips'],
  problems: [],
  profile: ['catalog', 'sync'],
  sync: ['catalog'],
  timesheets: ['catalog', 'journey'],
  trips: ['catalog', 'location', 'problems', 'closing', 'sync'],
};
