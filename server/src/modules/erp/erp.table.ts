import type { Generated } from 'kysely';
import type { CompanyRow, OfCompany } from '../../core/database/tables';

declare module '../../core/database/tables' {
  interface Tables {
    companyKeys: CompanyRow & {
      name: string;
      secretHash: string;
      ending: string;
      createdAt: Generated<string>;
      lastUsedAt: string | null;
      revokedAt: string | null;
    };
    tripChanges: OfCompany & { tripId: string; position: number | null };
  }
}
