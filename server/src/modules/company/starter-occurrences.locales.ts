import {
  OCCURRENCE_GROUPS,
  OUTCOMES,
  type OccurrenceGroup,
  type OccurrenceType,
  type Outcome,
} from '@haulnote/contract/deliveries/note.schema';
import type { Language } from '@haulnote/contract/core/language';

/** Codes follow the PROCEDA OCOREN table, which Brazilian shippers' systems read. */
const LABELS: [code: string, en: string, pt: string, es: string][] = [
  ['03', 'No purchase order', 'Sem pedido de compra', 'Sin orden de compra'],
  ['04', 'Order cancelled', 'Pedido cancelado', 'Pedido cancelado'],
  ['05', 'No storage space', 'Sem espaço no depósito', 'Sin espacio en el almacén'],
  ['06', 'Address not found', 'Endereço não localizado', 'Dirección no encontrada'],
  ['08', 'Wrong price', 'Preço divergente', 'Precio incorrecto'],
  ['09', 'Wrong goods', 'Mercadoria errada', 'Mercancía incorrecta'],
  ['11', 'Poor packaging', 'Embalagem inadequada', 'Embalaje deficiente'],
  ['19', 'Redelivery requested', 'Reentrega solicitada', 'Nueva entrega solicitada'],
  ['20', 'Out of time', 'Fora do horário', 'Fuera de horario'],
  ['21', 'Closed', 'Estabelecimento fechado', 'Local cerrado'],
  ['26', 'Invoice held by inspectors', 'Nota retida na fiscalização', 'Factura retenida'],
  ['27', 'Theft', 'Roubo de carga', 'Robo de carga'],
  ['35', 'Wrong quantity', 'Quantidade divergente', 'Cantidad incorrecta'],
  ['46', 'Receiver absent', 'Recebedor ausente', 'Receptor ausente'],
  ['51', 'Goods expired', 'Mercadoria vencida', 'Mercancía caducada'],
  ['58', 'Breakdown', 'Quebra do veículo', 'Avería del vehículo'],
  ['60', 'Wrong address', 'Endereço errado', 'Dirección incorrecta'],
  ['76', 'Road closed', 'Via interditada', 'Vía cortada'],
  ['78', 'Total damage', 'Avaria total', 'Daño total'],
  ['79', 'Partial damage', 'Avaria parcial', 'Daño parcial'],
  ['80', 'Total loss', 'Extravio total', 'Pérdida total'],
  ['81', 'Partial loss', 'Extravio parcial', 'Pérdida parcial'],
  ['99', 'Other', 'Outra ocorrência', 'Otra incidencia'],
];

const NEED_PHOTO = ['11', '51', '78', '79'];

const CODES_BY_GROUP: Record<OccurrenceGroup, string> = {
  refused: '03 04 05 08 09 11 35 51',
  not_delivered: '06 19 20 21 46 60',
  cargo: '27 78 79 80 81',
  road: '26 58 76',
  other: '99',
};

const CODES_BY_OUTCOME: Record<Outcome, string> = {
  delivered: '11 35 79 99',
  partial: `${CODES_BY_GROUP.refused} ${CODES_BY_GROUP.cargo} 19 26 99`,
  refused: Object.values(CODES_BY_GROUP).join(' '),
  attempted: `${CODES_BY_GROUP.not_delivered} ${CODES_BY_GROUP.road} 05 99`,
};

export const starterOccurrences = (language: Language): OccurrenceType[] =>
  LABELS.map(([code, en, pt, es]) => ({
    code,
    label: { en, pt, es }[language],
    requiresPhoto: NEED_PHOTO.includes(code),
    group: OCCURRENCE_GROUPS.find(group => CODES_BY_GROUP[group].includes(code)),
    outcomes: OUTCOMES.filter(outcome => CODES_BY_OUTCOME[outcome].includes(code)),
  }));
