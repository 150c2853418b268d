import { SHORT_FORMS } from '@haulnote/contract/imports/address-key.rule';

/** Each list spells one address in several ways, and no two lists mean the same address. */
export const ADDRESS_SPELLINGS = [
  [
    'Avenida Ipiranga, 1200',
    'Av. Ipiranga, nº 1.200',
    'AV IPIRANGA N° 1200',
    'Av.Ipiranga - n.º1200',
    'Avda. Ipiranga, número 1200.',
  ],
  ['Avenida Ipiranga, 120'],
  ['Avenida Ipiranga, 1/200'],
  ['Avenida Ipiranga, 1200-A', 'Av. Ipiranga 1200a'],
  ['Avenida Ipiranga, 1200, loja 3', 'Av. Ipiranga, 1200 lj.3'],
  ['Rua Ipiranga, 1200', 'R. Ipiranga, 1200'],
  ['Rua Doutor Flores, 7, 90020-120', 'R DR FLORES 7 90020120', 'R. Dr. Flores, 7, 90.020-120'],
  ['Rua 7 de Setembro, 45', 'R. 7 de Setembro, n° 45'],
  ['Rodovia BR-116, km 5, s/n', 'Rod. BR116 Km5 SN', 'Rod BR 116, km 5, s/nº'],
  ['Praça da Matriz, sem número', 'Pça. da Matriz, S/N'],
  ['Rua N, 12, 3'],
  ['Rua 12, 3'],
  ['100 N 12th Street', '100 N. 12th St.'],
  ['100 12th Street'],
  ['Calle Mayor, 5', 'C/ Mayor, núm. 5'],
  ['Straße des 17. Juni 4'],
  [[...SHORT_FORMS.keys()].slice(0, 30).join(' ')],
  [[...SHORT_FORMS.keys()].slice(30).join(' ')],
];
