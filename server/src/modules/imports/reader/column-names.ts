import { cleanText } from '@haulnote/contract/core/value.schema';
import { columnText } from '@haulnote/presentation/imports/column.locales';
import { IMPORT_FIELDS, type ImportField } from '@haulnote/contract/imports/import.schema';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { LANGUAGES } from '@haulnote/contract/core/language';

/** Other titles that ERPs use. Of two columns for one field, the one named earlier here wins. */
const ALIASES: Record<ImportField, string> = {
  tripCode:
    'trip id, trip number, codigo viagem, numero viagem, codigo viaje, numero viaje, romaneio, numero romaneio, manifest, manifesto, load, carga, numero carga, route, route id, route code, route name, rota, ruta, code',
  vehiclePlate:
    'plate, licence plate, license plate, placa veiculo, placa vehiculo, patente, vehicle, veiculo, vehiculo, truck, caminhao, camion',
  driver:
    'driver email, email motorista, correo conductor, email conductor, licence number, cnh, driver name, nome motorista, nombre conductor, chofer',
  plannedStart:
    'inicio previsto, inicio planejado, inicio planificado, previsao saida, data saida, fecha salida, saida, salida, start, start date, departure, inicio, data prevista, fecha prevista, schedule date, delivery date, data entrega, fecha entrega, date, data, fecha',
  plannedTime: 'departure time, horario saida, hora inicio, time, hora, horario',
  sequence: 'seq, stop, stop number, parada, ordem entrega, orden entrega, ordem, orden',
  customerName:
    'nome cliente, nombre cliente, client name, razao social, razon social, client, recipient, consignee, destinatario, nome destinatario, nome fantasia, address alias, name, nome, nombre',
  taxId:
    'customer tax id, cpf cnpj, cnpj cliente, cnpj destinatario, cnpj, cpf, nif, cif, rfc, cuit, rut, ruc, nit, vat, vat number, customer document, documento cliente, document, documento',
  phone:
    'customer phone, phone number, telephone, telefone cliente, fone, tel, celular, mobile, movil, whatsapp',
  email: 'customer email, email cliente, correo electronico, email address',
  addressText:
    'delivery address, endereco entrega, direccion entrega, full address, endereco completo, street address, address line 1, address 1, domicilio, logradouro, street, rua, calle',
  houseNumber: 'street number',
  addressExtra: 'address 2, compl, piso',
  district: 'neighbourhood, neighborhood, colonia',
  city: 'town, municipio, localidad, poblacion',
  state: 'province, estado',
  postalCode: 'zip, zip code, postcode, cp',
  lat: 'dst lat',
  lng: 'lon, long, dst lng',
  invoiceNumber:
    'invoice, nf, nfe, nota, numero nf, numero nfe, numero nota, numero nota fiscal, nf numero, numero factura, order id, order number, pedido, numero pedido, albaran, remito',
  accessKey:
    'invoice key, invoice access key, chave, chave nf, chave nfe, chave acesso nfe, clave, key',
  totalValue:
    'invoice value, invoice total, invoice total value, valor nf, valor nfe, valor total nota, total nota, valor factura, total factura, valor total, total, value, amount, valor, importe, monto',
  issuedAt:
    'issued, issued on, invoice date, invoice issued at, emissao, dt emissao, emision, data nota, data nf, fecha factura',
  description:
    'descricao, descripcion, descricao produto, product name, product, produto, producto, mercadoria, articulo, item',
  quantity: 'item quantity, qty, qtd, qtde, quant, cant',
  unit: 'item unit, uom, un, und, unid, unidade medida, unidad medida',
};

const LONGEST_KEY = 100;

/** A title without case, accents, punctuation, small words or a unit in brackets. */
export const columnKeyOf = (title: string): string =>
  cleanText(
    plainWords(title.slice(0, LONGEST_KEY).replace(/(?<=.)[([].*|R?\$/g, ''))
      .replace(/\b(de|da|do|del|la|of)\b/g, '')
      .replace(/\b(n|no|nr|nro|num|numero)\b/g, 'number')
      .replaceAll(' ', '')
      .slice(0, LONGEST_KEY),
  );

// "Cliente" often holds a code, beside a "Nome do cliente".
const titlesOf = (field: ImportField): string[] => {
  const own = LANGUAGES.map(language => columnText[language][field]);
  const aliases = ALIASES[field].split(', ');
  const stronger = field === 'customerName' || field === 'addressText' ? 3 : 0;
  return [field, ...aliases.toSpliced(stronger, 0, ...own)];
};

const KNOWN_KEYS = new Map(IMPORT_FIELDS.map(field => [field, titlesOf(field).map(columnKeyOf)]));
const ALL_KEYS = new Set([...KNOWN_KEYS.values()].flat());

export const isKnownTitle = (title: string): boolean => ALL_KEYS.has(columnKeyOf(title));

/** The field of each column: what was chosen for it, else what its title says. */
export const assignFields = (
  keys: readonly string[],
  chosen: Record<string, ImportField | null> = {},
): (ImportField | null)[] => {
  const fields = keys.map(key => (Object.hasOwn(chosen, key) ? chosen[key] : undefined));
  const assign = (field: ImportField, key: string): void => {
    const index = keys.indexOf(key);
    if (index >= 0 && fields[index] === undefined && !fields.includes(field)) fields[index] = field;
  };
  KNOWN_KEYS.forEach((known, field) => known.forEach(key => assign(field, key)));
  // A bare "Number" is the house's when it follows the street, or when the invoice has its own.
  const isOfHouse =
    fields[keys.indexOf('number') - 1] === 'addressText' || fields.includes('invoiceNumber');
  assign(isOfHouse && !keys.includes('addresstext') ? 'houseNumber' : 'invoiceNumber', 'number');
  return fields.map((field, index) => (field && fields.indexOf(field) === index ? field : null));
};
