export type { CellKind, ExportColumn, ExportSource } from './export.interface';
export { defineExport, writeWorkbook } from './define-export.service';
