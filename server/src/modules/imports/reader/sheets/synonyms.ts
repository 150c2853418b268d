import type { Synonyms } from './title-words';

/** The words of carriers' sheets in English, Portuguese and Spanish, without accents. */
export const SYNONYMS: Synonyms = {
  // Any column
  number: 'n, no, nr, nro, nu, num, numero, nbr, folio',
  code: 'cod, codigo, cd, id, identificador, identifier',
  name: 'nome, nombre, nm, nom',
  full: 'completo, completa, complete, formatted, formatado, text, main, principal',
  1: 'one, primary',
  2: 'two, secondary, secundario',
  line: 'linha, linea',
  total: 'tot, totais',
  description: 'descricao, descripcion, desc, descr, ds',

  // Whose it is
  delivery:
    'deliveries, entrega, entr, ent, destination, destino, dest, dst, shipping, ship, envio, drop, dropoff, drop off, despacho, reparto',
  billing: 'bill, bill to, cobranca, cob, cobro, faturamento, facturacion, fiscal',
  origin:
    'origem, origen, orig, src, source, pickup, pick up, coleta, retirada, recogida, retiro, recoleccion, depot, deposito, warehouse, almacen, bodega, hub',
  customer: 'client, cliente, cli, cust, buyer, comprador',
  recipient:
    'destinatario, consignee, consignatario, receiver, recebedor, deliver to, ship to, shipto, entregar a, entregar para',
  legalname: 'razao social, razon social, razao, legal name',
  alias: 'fantasia, apelido, trade name, nombre comercial',
  company:
    'empresa, business, store, shop, loja, tienda, estabelecimento, establecimiento, comercio, pdv',
  contact: 'contato, contacto',
  first: 'primeiro, primer',
  surname: 'last name, lastname, family name, sobrenome, apellido',
  shipper:
    'embarcador, emitente, emit, emissor, emisor, issuer, remetente, remitente, sender, consignor, expedidor, cargador, supplier, fornecedor, proveedor',

  // Trips
  trip: 'viagem, viaje, romaneio, manifest, manifesto, manifiesto',
  load: 'carga, carregamento',
  route: 'rota, roteiro, ruta, run, tour, at id',
  plate: 'placa, patente, licence plate, license plate',
  registration: 'matricula',
  vehicle: 'veiculo, veic, vehiculo, truck, caminhao, camion',
  driver: 'motorista, mot, conductor, condutor, chofer, entregador, repartidor',
  licence: 'license, licencia, cnh',
  sequence: 'sequencia, secuencia, seq',
  stop: 'parada, visit, visita',
  rank: 'ordem, orden, position, posicao',

  // Times
  date: 'data, dt, fecha, fec, day, dia',
  time: 'hora, horario, hr, hour',
  planned:
    'previsto, prevista, previsao, prev, planejado, planejada, planificado, planificada, programado, programada, schedule, scheduled, agendado, agendada, agendamento, expected',
  departure: 'saida, salida, partida, dispatch, embarque, expedicao',
  start: 'inicio, inicial, ini, begin',
  from: 'desde, earliest, after, open, opening, abertura, apertura, abre, a partir',
  until:
    'to, ate, hasta, latest, before, close, closing, fechamento, cierre, fim, fin, final, deadline, limite',
  // Also short for "endereço".
  end: '',
  window: 'janela, ventana, franja, faixa, rango, slot, timeslot, tw, horaria',
  receiving: 'recebimento, recepcion, atendimento, atencion, funcionamento',
  issue: 'issued, issued at, emissao, emision, emis',

  // Contacts and addresses
  taxid:
    'tax id, cnpj, cpf, cgc, nif, cif, rfc, cuit, cuil, rut, ruc, nit, dni, vat, abn, identificacion fiscal',
  document: 'documento, doc',
  phone:
    'telephone, telefone, telefono, fone, fono, tel, telf, tlf, celular, cel, cell, mobile, movil, whatsapp',
  email: 'e mail, mail, correo, correo electronico',
  address: 'addr, endereco, ender, direccion, dir, domicilio, morada',
  street: 'logradouro, logr, rua, calle',
  location: 'local, place, lugar, ubicacion, localizacao, site',
  house: 'casa, exterior, ext, altura, building',
  apartment:
    'complemento, compl, comp, apt, apto, apartamento, suite, piso, puerta, depto, interior',
  district: 'bairro, barrio, colonia, neighbourhood, neighborhood, distrito',
  city: 'cidade, cid, ciudad, town, municipio, mun, municipality, localidad, localidade, locality, poblacion, comuna, suburb',
  state: 'uf, province, provincia',
  // Also "status".
  estado: '',
  postcode:
    'cep, cp, zip, zipcode, zip code, postal, postal code, post code, codigo postal, cod postal, pincode',
  ibge: '',
  latitude: 'lat, latitud',
  longitude: 'lng, lon, long, longitud',
  coordinates: 'coordinate, coordenada, coord, gps, geo, geolocation, geolocalizacao',
  instructions:
    'instruction, instrucao, instrucoes, instruccion, indicacion, directions, landmark, ponto de referencia, punto de referencia',
  remark: 'note, comment, comentario, observation, observacao, observacoes, observacion, obs',

  // Goods
  invoice:
    'inv, nf, nfe, nf e, n fe, nota, nota fiscal, notas fiscais, danfe, factura, fatura, albaran, remito, remision, boleta',
  order: 'pedido, ped, po, d o, ordem de compra, orden de compra, ordem de venda, encomenda',
  tracking:
    'rastreio, rastreamento, rastreo, seguimiento, guia, waybill, awb, shipment, remessa, consignment, spx tn',
  reference: 'ref, referencia',
  series: 'serie',
  key: 'chave, clave, chv',
  access: 'acesso, acceso',
  value: 'valor, vlr, vl, vr, val, amount, importe, monto',
  price: 'preco, precio, unitario',
  weight: 'peso, wt, kg, kilo',
  gross: 'bruto, brt',
  net: 'liquido, liq, neto',
  notkg: 'lb, pound, libra, oz, g, gr, gram, grama, gramo, t, ton, tonne, tonelada',
  volume: 'vol',
  packages: 'package, parcel, pacote, paquete, bulto, box, boxes, caixa, caja, carton, piece',
  cubic: 'm 3, cm 3, ft 3, cbm, cubado, cubagem, cubico, volumen, l, litro, litre, liter',
  item: 'itens, product, produto, producto, prod, mercadoria, mercancia, articulo, artigo, goods, material',
  quantity: 'quantidade, cantidad, qty, qtd, qtde, qt, quant, cant, count',
  unit: 'unidade, unidad, un, und, unid, uom, um, u m',
  measure: 'medida, med',

  // These make a title about something that no field holds.
  other:
    'status, situacao, type, tipo, country, pais, seller, vendedor, representante, carrier, transportadora, transportista, freight, frete, flete, ip, url, link, anterior, previous, old, numero de pedidos, numero de notas, numero de facturas, number of orders, number of invoices',
};
