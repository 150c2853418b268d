export type { CellKind, ExportColumn, ExportSource } from './export.interface';
export { defineExport } from './define-export.service';
