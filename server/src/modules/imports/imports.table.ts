import type { Layout } from '@haulnote/contract/imports/import.schema';
import type { OfCompany } from '../../core/database/tables';

declare module '../../core/database/tables' {
  interface Tables {
    importLayouts: OfCompany & { layoutId: string; layout: Layout };
  }
}
