import { SYNONYMS } from '../../reader/sheets/synonyms';
import type { Synonyms } from '../../reader/sheets/title-words';

/** From Sunday on, as receiving hours count them. */
export const DAY_SYNONYMS = {
  sunday: 'sun, domingo, dom',
  monday: 'mon, segunda, seg, lunes, lun',
  tuesday: 'tue, tues, terca, ter, martes, mar',
  wednesday: 'wed, quarta, qua, miercoles, mie, mier',
  thursday: 'thu, thur, quinta, qui, jueves, jue',
  friday: 'fri, sexta, sex, viernes, vie, vier',
  saturday: 'sat, sabado, sab',
} satisfies Synonyms;

const { licence, driver, from, until, time, window, receiving, location, vehicle, plate } =
  SYNONYMS;

/** A spelling that is listed twice takes its later meaning. */
export const REGISTER_SYNONYMS: Synonyms = {
  ...SYNONYMS,
  driver: `${driver}, funcionario, colaborador, employee, empleado, operador`,
  licence: `${licence}, habilitacao, carteira, carta de conducao, carnet, carne, permiso, brevete, cdl, dl`,
  vehicle: `${vehicle}, van, carro, cavalo, furgoneta`,
  plate: `${plate}, reg, dominio, chapa`,
  location: `${location}, branch, filial, sucursal, sede, sitio`,
  from: `${from}, entrada`,
  until: `${until}, cierra, termino`,
  time: `${time}, expediente`,
  window: `${window}, turno, periodo`,
  receiving: `${receiving}, recebe, recibo, descarga, goods in`,
  driving: 'conducir, conduccion, manejo',
  record: 'registro',
  mobile: 'celular, cel, cell, cellphone, movil, telemovel, whatsapp, whats app, whats, zap',
  make: 'marca, brand, fabricante',
  model: 'modelo',
  capacity: 'capacidade, capacidad, cap, capac, payload, carga util, lotacao',
  maximum: 'max, maxima, maximo',
  tracker: 'rastreador, localizador, imei',
  status: 'situacao, situacion, estatus, active, ativo, activo',
  type: 'tipo',
  morning: 'manha, manana, am',
  afternoon: 'tarde, pm',
  week: 'semana, feira',
  weekday: 'dias uteis, dias habiles, dias laborables, entre semana',
  ...DAY_SYNONYMS,
};
