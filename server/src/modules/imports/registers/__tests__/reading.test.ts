import { LIMITS } from '@haulnote/contract/core/limits';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { expect, test } from 'vitest';
import { fileOf, xlsxOf } from '../../../../../../test/support/import-files';
import { readCapacity } from '../reader/capacity.rule';
import { fromHoursValue, readHours, toHoursValue } from '../reader/hours.rule';
import { readRegister } from '../reader/register.reader';

const read = (register, content, country = 'BR') =>
  readRegister(register, [content.bytes ? content : fileOf('list.csv', content)], { country });

const valuesIn = entries => entries.map(({ values }) => values);
const said = findings => findings.map(({ problem, row, column }) => `${row} ${column} ${problem}`);
const inWords = value => describeReceivingHours(fromHoursValue(value), 'en');

test.each([
  ['08:00-12:00 / 13h30 às 17h', 'Mon–Sun 08:00–12:00; Mon–Sun 13:30–17:00'],
  ['seg a sex 8-18', 'Mon–Fri 08:00–18:00'],
  [
    'De segunda-feira à sexta-feira das 8h às 12h e das 14h às 18h',
    'Mon–Fri 08:00–12:00; Mon–Fri 14:00–18:00',
  ],
  ['2ª a 6ª: 7h-16h; Sáb. 7h-11h; dom fechado', 'Mon–Fri 07:00–16:00; Sat 07:00–11:00'],
  ['2a a 6a 8h-17h', 'Mon–Fri 08:00–17:00'],
  ['seg, qua e sex até 11h', 'Mon, Wed, Fri 00:00–11:00'],
  ['seg-qua-sex 8-10', 'Mon, Wed, Fri 08:00–10:00'],
  ['8h às 17h (seg a sex), 8h às 12h (sáb)', 'Mon–Fri 08:00–17:00; Sat 08:00–12:00'],
  ['8-18, sábado 8-12', 'Mon–Fri 08:00–18:00; Sat 08:00–12:00'],
  ['dias úteis', 'Mon–Fri 00:00–23:59'],
  ['L-V de 9:00 a 14:00 y de 16:00 a 19:30', 'Mon–Fri 09:00–14:00; Mon–Fri 16:00–19:30'],
  ['Lunes a sábado 8.30 a 13 hrs', 'Mon–Sat 08:30–13:00'],
  ['Mon-Fri 9-5', 'Mon–Fri 09:00–17:00'],
  ['Mon-Fri 8-12, 1-5', 'Mon–Fri 08:00–12:00; Mon–Fri 13:00–17:00'],
  ['Weekdays 6am - 2:30 p.m., Sat 8am-12pm', 'Mon–Fri 06:00–14:30; Sat 08:00–12:00'],
  ['sex a seg 22-6', 'Mon, Fri, Sat, Sun 22:00–06:00'],
  ['08:00-02:00', 'Mon–Sun 08:00–02:00'],
  ['24 horas', 'Mon–Sun 00:00–23:59'],
])('the hours "%s" are %s', (text, expected) => {
  expect(inWords(toHoursValue(readHours(text)))).toBe(expected);
});

test.each([
  'comercial',
  'seg a sex 8-18 exceto quarta',
  '8-18 (almoço 12-13)',
  '8-18 (12-13)',
  'seg a sex 8-25',
  '10h',
  '8-12-14',
])('the hours "%s" are not guessed at', text => expect(readHours(text)).toBeNull());

test.each([
  ['3.500 kg', undefined, '3500'],
  ['3,500', undefined, '3500'],
  ['3,5 t', undefined, '3500'],
  ['3.500 t', undefined, '3500'],
  ['12 toneladas', 1, '12000'],
  ['1.250,50', 1, '1250.5'],
  ['1,2', 1000, '1200'],
  ['25', 1, '25'],
  ['10,000 lbs', undefined, '4535.9'],
  ['14', undefined, undefined],
  ['3.5', 1, undefined],
  ['12 m³', 1, undefined],
  ['3 a 4 t', 1, undefined],
])('a capacity of "%s" in a column of %s kg is %s kg', (text, unit, kilograms) => {
  expect(readCapacity(text, unit).value).toBe(kilograms);
});

test('a row gives a driver and their truck, as a Brazilian office lists them', async () => {
  const { drivers, vehicles, errors, warnings } = await read(
    'drivers',
    `Frota e motoristas;;;
Motorista;CPF;Nº CNH;Validade CNH;Telefone;Placa;Marca;Veículo;Capacidade;Situação
Filial Maricá;;;;;;;;;
João Araújo;12345678909;1234567890;01/02/2030;(21) 2637-0001 / 99876-0002;abc-1234;Iveco;Daily;3,5 t;Ativo
Rita Lopes;;98765432100;;2637-0001;RIO 2B19;Fiat;Fiat Ducato;1.500 kg;Férias
Caio Dias;;55555555555;;;;;;;Desligado
Total;3;;;;;;;;`,
  );
  expect(errors).toEqual([]);
  expect(valuesIn(drivers)).toEqual([
    {
      driverName: 'João Araújo',
      licenceNumber: '01234567890',
      mobile: '21998760002',
      vehiclePlate: 'ABC1234',
    },
    { driverName: 'Rita Lopes', licenceNumber: '98765432100', vehiclePlate: 'RIO2B19' },
  ]);
  expect(valuesIn(vehicles)).toEqual([
    { vehiclePlate: 'ABC1234', model: 'Iveco Daily', capacityKg: '3500' },
    { vehiclePlate: 'RIO2B19', model: 'Fiat Ducato', capacityKg: '1500' },
  ]);
  expect(said(warnings)).toEqual([
    '2 CPF column_not_imported',
    '2 Validade CNH column_not_imported',
    '3 null not_a_stop',
    '4 Telefone first_mobile_kept',
    '5 Telefone mobile_left_out',
    '6 Situação row_out_of_use',
  ]);
});

test.each([
  [
    'Nombre,Apellidos,Carnet de conducir,Móvil,Correo electrónico,Matrícula,Modelo,Carga útil (t),IMEI GPS',
    '3.5',
  ],
  [
    "First name,Last name,Driver's license #,Cell phone,Email,License plate,Truck,Payload (kg),Tracker ID",
    '3500',
  ],
  [
    'NOME,SOBRENOME,HABILITACAO,WHATSAPP,E-MAIL,PLACA_VEICULO,MARCA/MODELO,CAP_TON,RASTREADOR',
    '3.5',
  ],
])('the titles %s are recognised', async (titles, capacity) => {
  const { drivers, vehicles, warnings } = await read(
    'drivers',
    `${titles}\nInés,Ruiz Gil,12345678Z,612 34 56 78,Ines@example.com,1234 BCD,Iveco Daily,${capacity},358 899 051 234 567`,
    'ES',
  );
  expect(warnings).toEqual([]);
  expect({ ...drivers[0].values, ...vehicles[0].values }).toEqual({
    driverName: 'Inés Ruiz Gil',
    licenceNumber: '12345678Z',
    mobile: '612 34 56 78',
    email: 'ines@example.com',
    vehiclePlate: '1234BCD',
    model: 'Iveco Daily',
    capacityKg: '3500',
    trackerId: '358899051234567',
  });
});

test('a site gets its zeros back, its address joined and its own name', async () => {
  const { sites, warnings } = await read(
    'sites',
    `Razão social;Nome fantasia;CNPJ;Endereço;Nº;Bairro;Cidade;CEP;Horário de recebimento;Obs
Boreal Alimentos Ltda;Armazém Boreal;4252011000110;Rua Augusta;12;Consolação;São Paulo;1305000;a combinar;Doca 2`,
  );
  expect(valuesIn(sites)).toEqual([
    {
      customerName: 'Boreal Alimentos Ltda',
      siteName: 'Armazém Boreal',
      taxId: '04252011000110',
      addressText: 'Rua Augusta, 12, Consolação, São Paulo, 01305000',
      instructions: 'Doca 2',
    },
  ]);
  expect(said(warnings)).toEqual(['2 Horário de recebimento hours_left_out']);
});

test.each([
  ['Dias;Abre;Fecha', 'seg a sex;8h;17:30', 'Mon–Fri 08:00–17:30'],
  ['De;Até', '08:00;17:00', 'Mon–Sun 08:00–17:00'],
  ['Recebe das;Recebe até;Sábado', '8;17;8-12', 'Mon–Fri 08:00–17:00; Sat 08:00–12:00'],
  ['Desde;Hasta;Desde;Hasta', '9:00;14:00;16:00;19:00', 'Mon–Sun 09:00–14:00; Mon–Sun 16:00–19:00'],
  [
    'Início manhã;Fim manhã;Início tarde;Fim tarde',
    '8;12;13;17',
    'Mon–Sun 08:00–12:00; Mon–Sun 13:00–17:00',
  ],
  [
    'Mon;Tue;Wed;Thu;Fri;Sat',
    '8-17;8-17;8-17;closed;8-12;',
    'Mon–Wed 08:00–17:00; Fri 08:00–12:00',
  ],
  ['Horário seg a sex;Horário sábado', '8-17;8-12', 'Mon–Fri 08:00–17:00; Sat 08:00–12:00'],
  ['Horário (seg a sex);Horário (sáb)', '8-17;8-12', 'Mon–Fri 08:00–17:00; Sat 08:00–12:00'],
])('the columns %s give receiving hours', async (titles, cells, expected) => {
  const { sites, warnings } = await read(
    'sites',
    `Cliente;Endereço;${titles}\nACME;Rua A, 1;${cells}`,
  );
  expect(warnings).toEqual([]);
  expect(inWords(sites[0].values.receivingHours)).toBe(expected);
});

test('a workbook may keep drivers and vehicles on two sheets, and times as times', async () => {
  const fleet = await xlsxOf({
    Drivers: [
      ['Name', 'Licence', 'Vehicle'],
      ['Ana Souza', 1234567890, 'ABC-1D23'],
    ],
    Vehicles: [
      ['Plate', 'Model', 'Capacity (t)'],
      ['ABC1D23', 'Daily', 3.5],
    ],
    Notes: [['Renew the insurance in May'], ['Ask Rui']],
  });
  expect(await read('drivers', fleet)).toMatchObject({
    errors: [],
    drivers: [{ values: { licenceNumber: '01234567890', vehiclePlate: 'ABC1D23' } }],
    vehicles: [{}, { values: { capacityKg: '3500' } }],
  });
  const time = hours => ({ value: hours / 24, format: 'hh:mm' });
  const book = await xlsxOf({
    Sites: [
      ['Customer', 'Address', 'From', 'To'],
      ['ACME', 'Rua A, 1', time(8), time(17.5)],
    ],
  });
  expect(inWords((await read('sites', book)).sites[0].values.receivingHours)).toBe(
    'Mon–Sun 08:00–17:30',
  );
});

test('a row past the limit refuses the file', async () => {
  const rows = 'ABC1D23,Daily,3500\n'.repeat(LIMITS.registerRows + 1);
  expect(await read('vehicles', `Plate,Model,Capacity\n${rows}`)).toMatchObject({
    vehicles: [],
    errors: [{ problem: 'too_many_entries' }],
  });
});
