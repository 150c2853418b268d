import { savePlanSettings } from '@haulnote/contract/planner/planner.route';
import { PlannedDelivery } from '@haulnote/contract/planning/plan.schema';
import dayjs from 'dayjs';
import * as v from 'valibot';
import { transact } from '../../server/src/core/transaction';
import { insertStops } from '../../server/src/modules/stops';
import type { DemoStep } from './demo.interface';

const DEPOT = { lat: -22.9085, lng: -42.8412 };

const DISTRICTS: [name: string, lat: number, lng: number][] = [
  ['Centro', -22.916, -42.819],
  ['Araçatiba', -22.925, -42.825],
  ['Mumbuca', -22.909, -42.832],
  ['Itapeba', -22.911, -42.85],
  ['Flamengo', -22.906, -42.807],
  ['Jacaroá', -22.925, -42.803],
  ['Caxito', -22.89, -42.829],
  ['Condado', -22.903, -42.783],
  ['São José do Imbassaí', -22.925, -42.876],
];

const TRADES = ['Mercado', 'Padaria', 'Empório', 'Hortifrúti', 'Lanchonete', 'Mercearia', 'Adega'];
const NAMES = [
  'Bela Vista',
  'do Porto',
  'Santa Luzia',
  'Maré Alta',
  'Dois Irmãos',
  'da Praça',
  'Sol Nascente',
  'Boa Hora',
  'das Palmeiras',
  'Estrela',
  'Pedra Branca',
  'do Canal',
  'Primavera',
];
const STREETS = ['Rua das Acácias', 'Av. Beira-Rio', 'Rua dos Ipês', 'Rua São Pedro', 'Rua do Sol'];

const VEHICLES = [
  { plate: 'RKM3C41', model: 'Renault Master', capacityKg: 1500 },
  { plate: 'RKP7E08', model: 'Hyundai HR', capacityKg: 1800 },
  { plate: 'SQV1H62', model: 'VW Delivery 6.160', capacityKg: 3400 },
  { plate: 'SRA5J19', model: 'Fiat Fiorino', capacityKg: 650 },
];

const pick = <Item>(items: Item[], n: number): Item => items[n % items.length] as Item;

/** From 0 to 1, evenly scattered and the same on every run. */
const scatter = (n: number, prime: number): number => ((n + 1) * Math.sqrt(prime)) % 1;

/** Invented shops around Maricá. One in five has no pin, as after an import of invoices. */
export const morningStops = (length: number): PlannedDelivery[] =>
  Array.from({ length }, (_, n) => {
    const [district, lat, lng] = pick(DISTRICTS, n);
    const boxes = 1 + Math.floor(scatter(n, 7) ** 2 * 12);
    return v.parse(PlannedDelivery, {
      customer: { name: `${pick(TRADES, n)} ${pick(NAMES, n)}`, taxId: `${52_000_000 + n}000100` },
      addressText: `${pick(STREETS, n)}, ${10 + n * 3} – ${district}, Maricá, RJ`,
      addressParts: { district, city: 'Maricá', state: 'RJ' },
      ...(n % 5 > 0 && {
        lat: lat + (scatter(n, 2) - 0.5) * 0.01,
        lng: lng + (scatter(n, 3) - 0.5) * 0.016,
      }),
      invoices: [
        {
          number: String(61_000 + n),
          totalValue: (boxes * 57.48).toFixed(2),
          weightKg: (boxes * 12.5).toFixed(1),
          volumes: boxes,
          items: [
            { description: 'Leite integral, caixa 12 × 1 L', unit: 'CX', quantity: String(boxes) },
          ],
        },
      ],
    });
  });

/** Leaves a morning to plan: a depot, idle vehicles and waiting stops, some of them with a window. */
export const seedMorning: DemoStep = async ({ server: { services }, drivers, operator, size }) => {
  const { companyId } = await services.db
    .selectFrom('accounts')
    .select('companyId')
    .where(
      'id',
      'in',
      drivers.map(({ id }) => id),
    )
    .executeTakeFirstOrThrow();
  const inHours = (hours: number): string =>
    dayjs().startOf('hour').add(hours, 'hour').toISOString();
  const window = { from: inHours(1), to: inHours(5) };
  const stops = morningStops(size.waitingStops).map(({ invoices, ...fields }, n) => ({
    fields: { ...fields, window: n % 8 === 3 ? window : null },
    invoices,
  }));

  await services.db
    .insertInto('vehicles')
    .values(VEHICLES.map(vehicle => ({ ...vehicle, companyId })))
    .execute();
  await transact(services, { companyId }, tx => insertStops(tx, stops));
  await operator.call(savePlanSettings, { body: { depot: DEPOT } });
};
