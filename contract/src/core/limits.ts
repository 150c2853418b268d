export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  photosPerNote: 10,
  filesPerNote: 5,
  fileBytes: 10 * MEGABYTE,
  photoLongSide: 1600,
  photoQuality: 0.7,
  jsonBodyBytes: MEGABYTE,
  freeText: 4000,
  shortText: 200,
  address: 500,
  passwordMin: 8,
  odometer: 9_999_999,
  deliveriesPerTrip: 500,
  itemsPerInvoice: 990,
  volumes: 9_999_999,
  pointsPerCall: 1000,
  importBytes: 50 * MEGABYTE,
  importRows: 50_000,
  importInvoices: 5000,
  xlsxExportRows: 50_000,
  pageSize: 50,
} as const;
