export type { CellKind, ExportColumn, ExportSource } from './export.interface';
export { sendExport } from './send-export.service';
