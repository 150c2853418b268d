export const pathOfMonth = (driverId: string, month: string): string =>
  `/timesheets/${driverId}?month=${month}`;

/** The driver's timesheet, with this day open. */
export const pathOfDay = (driverId: string, day: string): string =>
  `${pathOfMonth(driverId, day.slice(0, 7))}&day=${day}`;
