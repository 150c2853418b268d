// The modules that each module may import, through their index.ts. The linter refuses a cycle.
export default {
  accounts: ['settings', 'vehicles'],
  audit: ['accounts', 'settings', 'vehicles'],
  board: ['accounts', 'map', 'trips'],
  chat: ['accounts', 'media'],
  customers: ['map'],
  deliveries: ['accounts', 'customers', 'stops', 'trips'],
  deviations: ['accounts', 'map', 'media', 'proof', 'stops', 'trips'],
  expenses: ['accounts', 'media', 'trips'],
  imports: ['accounts', 'map', 'trips', 'vehicles'],
  journeys: ['accounts', 'timesheets', 'trips'],
  proof: ['media'],
  search: ['stops'],
  settlement: ['accounts', 'trips'],
  stops: ['accounts', 'customers', 'map', 'media', 'proof', 'shippers'],
  timesheets: ['accounts'],
  trips: ['accounts', 'media', 'proof', 'stops', 'vehicles'],
};
