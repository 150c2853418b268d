import { checkDigitOf } from '@haulnote/contract/deliveries/access-key.rule';
import {
  NO_INVOICE_DETAILS,
  NO_STOP_DETAILS,
  type PlannedDelivery,
  type PlannedInvoice,
} from '@haulnote/contract/planning/plan.schema';
import dayjs from 'dayjs';

type Shop = [name: string, address: string, lat: number | null, lng: number | null];

/** Invented shops on real streets. */
const CITY: Shop[] = [
  ['Mercado Boa Maré', 'Rua Abreu Sodré, 212 – Centro', -22.9128, -42.8214],
  ['Padaria Pão da Lagoa', 'Rua Barão de Inoã, 87 – Centro', -22.9156, -42.8202],
  ['Empório Dona Zica', 'Av. Roberto Silveira, 540 – Centro', -22.9159, -42.8175],
  ['Restaurante Tainha Dourada', 'Rua Almeida Fagundes, 33 – Centro', -22.9203, -42.8201],
  ['Hortifrúti Três Coqueiros', 'Rua Álvares de Castro, 905 – Araçatiba', -22.9221, -42.8233],
  ['Mercearia São Bento', 'Rua Domício da Gama, 1180 – Araçatiba', -22.9242, -42.8168],
  ['Pousada Vento Sul', 'Rua Kleber Figueiredo, 15 – Araçatiba', -22.9344, -42.8301],
  ['Minimercado Jacaroá', 'Av. Primeiro de Maio, 402 – Jacaroá', -22.9262, -42.8095],
  ['Armazém do Cajueiro', 'Estrada do Caju, 760 – Jacaroá', -22.9276, -42.8047],
  ['Atacado Serra Verde', 'Estrada do Caxito, 150 – Mumbuca', -22.9073, -42.8226],
  ['Cantina da Nonna Rita', 'Rua Manoel Marins, 64 – Itapeba', -22.909, -42.8358],
  ['Sítio Recanto das Garças', 'Estrada do Pindobas, km 3 – Itapeba', null, null],
];

const LONG_HAUL: Shop[] = [
  ['Distribuidora Paraibuna', 'Av. Brasil, 4200 – Juiz de Fora, MG', -21.7469, -43.3589],
  ['Atacadão das Gerais', 'Av. Amazonas, 7100 – Belo Horizonte, MG', -19.9369, -43.9951],
  ['Rede Capixaba de Mercados', 'Av. Vitória, 1900 – Vitória, ES', -20.3104, -40.3183],
];

const GOODS: [description: string, unit: string, cents: number][] = [
  ['Arroz tipo 1, fardo 6 × 5 kg', 'FD', 16_740],
  ['Feijão preto, fardo 10 × 1 kg', 'FD', 7_290],
  ['Óleo de soja, caixa 20 × 900 ml', 'CX', 14_380],
  ['Café torrado, caixa 10 × 500 g', 'CX', 26_900],
  ['Leite integral, caixa 12 × 1 L', 'CX', 5_748],
  ['Farinha de trigo, saco 25 kg', 'SC', 9_650],
  ['Queijo muçarela', 'KG', 3_890],
];

const STAPLES = { name: 'Alimentos Serra Azul', taxId: '11222333000181' };
const SHIPPERS = [
  STAPLES,
  { name: 'Distribuidora Vale Verde', taxId: '11444777000161' },
  STAPLES,
  { name: 'Atacado Guanabara', taxId: '12345678000195' },
];

let lastInvoiceNumber = 48_200;

const nextInvoice = (): PlannedInvoice => {
  const number = ++lastInvoiceNumber;
  const lines = [...GOODS, ...GOODS]
    .slice(number % 7, (number % 7) + 2 + (number % 3))
    .map(([description, unit, cents], index) => ({
      description,
      unit,
      cents,
      count: 2 + ((number + index * 5) % 11),
    }));
  const shipper = SHIPPERS[number % SHIPPERS.length] ?? STAPLES;
  const key = `33${dayjs().format('YYMM')}${shipper.taxId}55001${String(number).padStart(9, '0')}1${String(number * 731).slice(-8)}`;
  return {
    ...NO_INVOICE_DETAILS,
    shipper,
    series: '1',
    number: String(number),
    accessKey: key + checkDigitOf(key),
    totalValue: (lines.reduce((total, { cents, count }) => total + cents * count, 0) / 100).toFixed(
      2,
    ),
    issuedAt: dayjs().subtract(2, 'day').format('YYYY-MM-DD'),
    items: lines.map(({ description, unit, count }) => ({
      description,
      unit,
      quantity: String(count),
    })),
  };
};

const stopAt = ([name, addressText, lat, lng]: Shop, index: number): PlannedDelivery => ({
  ...NO_STOP_DETAILS,
  customer: {
    name,
    taxId: `${31 + index}.${407 + index * 13}.${118 + index * 29}/0001-${10 + index * 5}`,
    phone: `(21) 5555-01${10 + index}`,
    email: null,
  },
  addressText,
  lat,
  lng,
  invoices: Array.from({ length: index % 4 === 2 ? 2 : 1 }, nextInvoice),
});

export const cityStops = (...indexes: number[]): PlannedDelivery[] =>
  indexes.map(index => {
    const [name, street, lat, lng] = CITY[index] as Shop;
    return stopAt([name, `${street}, Maricá, RJ`, lat, lng], index);
  });

export const longHaulStops = (): PlannedDelivery[] =>
  LONG_HAUL.map((shop, index) => stopAt(shop, CITY.length + index));
