import type { OfCompany } from '../../core/database/tables';

export interface CustomerPinsTable extends OfCompany {
  customerId: string;
  addressKey: string;
  lat: number;
  lng: number;
  isConfirmed: boolean;
}

declare module '../../core/database/tables' {
  interface Tables {
    customerPins: CustomerPinsTable;
  }
}
