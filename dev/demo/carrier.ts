import type { Role } from '@haulnote/contract/auth/auth.schema';
import { hashPassword } from '../../server/src/core/access/secrets';
import type { Database } from '../../server/src/core/database/database';
import { insertCompany } from '../../server/src/modules/company/create-company.service';
import accounts from '../accounts.json' with { type: 'json' };

export const TIME_ZONE = 'America/Sao_Paulo';

const NAMES = [
  'Marcos Tavares',
  'Juliana Prado',
  'Sérgio Quintanilha',
  'Helena Barcellos',
  'Rafael Nogueira',
];

const VEHICLES = [
  { plate: 'RJK4B27', model: 'VW Delivery 9.180', capacityKg: 5800, lastOdometer: 11_940 },
  { plate: 'LUT8F53', model: 'Iveco Daily 35-160', capacityKg: 1500 },
  { plate: 'KXP2D90', model: 'Mercedes-Benz Atego 1719', capacityKg: 10_500 },
];

export interface DemoAccount {
  id: string;
  companyId: string;
  email: string;
  password: string;
  defaultVehicleId: string | null;
}

/** The company with its vehicles, and an account for each test login, in their order. */
export const insertCarrier = async (db: Database): Promise<DemoAccount[]> => {
  const companyId = await insertCompany(db, {
    name: 'Transportes Lagoa Azul',
    country: 'BR',
    currency: 'BRL',
    timeZone: TIME_ZONE,
    language: 'pt',
    expenseLimit: '500',
    drivingRules: 'brazil',
  });
  const vehicles = await db
    .insertInto('vehicles')
    .values(VEHICLES.map(vehicle => ({ ...vehicle, companyId })))
    .returning('id')
    .execute();
  return Promise.all(
    accounts.map(async ({ role, email, password }, index) => {
      const driving = role === 'driver' && {
        licenceNumber: `0${4_817_320_561 + index * 90_417}`,
        defaultVehicleId: vehicles[index]?.id,
      };
      const account = {
        companyId,
        email,
        role: role as Role,
        name: NAMES[index] ?? email,
        passwordHash: await hashPassword(password),
        ...driving,
      };
      return {
        password,
        ...(await db
          .insertInto('accounts')
          .values(account)
          .returning(['id', 'companyId', 'email', 'defaultVehicleId'])
          .executeTakeFirstOrThrow()),
      };
    }),
  );
};
