import { defineText } from '../text/translate';

/** What an import finds, for `describeProblem`. */
export const findingText = defineText('importFindings', {
  en: {
    'problem.too_many_bytes': 'One import takes at most 50 MB, also once unpacked',
    'problem.too_many_rows': 'One import takes at most 50,000 rows',
    'problem.too_many_invoices': 'One import takes at most 5,000 XML invoices',
    'problem.too_many_files': 'One import takes at most 15,000 files',
    'problem.unknown_format': 'Only CSV, XLSX, NF-e XML and zip files are read',
    'problem.old_workbook': 'An old or password-protected workbook. Save it as plain XLSX or CSV',
    'problem.damaged_file': 'The file is damaged, cut short or protected by a password',
    'problem.no_rows': 'There are no stops in it',
    'problem.broken_quotes': 'A quotation mark opens a value and does not close it',
    'problem.extra_cells': 'More values than columns. Put values that hold the separator in quotes',
    'problem.not_a_stop': 'Passed over as a heading or a footer',
    'problem.no_address_column': 'No column was recognised as the address. Say which one holds it',
    'problem.no_invoice_column':
      'No column has an invoice or order number, so this one is not imported',
    'problem.no_customer_column':
      'No column names the customer, so each stop takes its address as its name',
    'problem.half_an_item': 'Items need a description and a quantity column, so none are read',
    'problem.column_not_imported': 'This column is not imported',
    'problem.hidden_sheet': 'This sheet is hidden, so it is passed over',
    'problem.hidden_rows': 'Hidden or filtered rows are passed over: {{limit}} in this sheet',
    'problem.filler': 'Read as empty, wherever this column has it',
    'problem.sheet_error_as_empty':
      'A spreadsheet error, read as empty wherever this column has it',
    'problem.value_left_out': 'This value does not fit its column, so it is left out',
    'problem.cut_short': 'Only the first {{limit}} characters are kept',
    'problem.no_customer': 'No name is given, so the stop takes its address as its name',
    'problem.no_invoice_number':
      'Without an invoice or order number, the stop is imported without this row’s goods and value',
    'problem.item_left_out': 'An item needs a description and a quantity, so this one is left out',
    'problem.window_as_instructions':
      'Not a span of hours, so the driver gets it as an instruction',
    'problem.stop_conflict': 'Row {{limit}} says otherwise for the same stop, and is followed',
    'problem.inbound_invoice':
      'An inbound invoice: its goods go to the issuer, not to this address. Leave it out unless it is a stop',
    'problem.complement_invoice':
      'A complement invoice, which usually moves no goods. Leave it out unless it is a stop',
    'problem.adjustment_invoice':
      'An adjustment invoice, which usually moves no goods. Leave it out unless it is a stop',
    'problem.credit_or_debit_invoice':
      'A credit or debit note, which usually moves no goods. Leave it out unless it is a stop',
    'problem.no_date_column':
      'A start time needs a column with the date, so this one is not imported',
    'problem.invoice_total_wins': 'The invoice’s own total is read, so this column is not imported',
    'problem.sheet_error': 'A spreadsheet error stands in place of the value',
    'problem.ambiguous_date': 'Nothing in the file shows whether the day or the month comes first',
    'problem.ambiguous_number':
      'Nothing in the file shows whether this mark is for decimals or thousands',
    'problem.rounded_by_sheet':
      'A spreadsheet took this for a number and lost its digits. Export it again with the column as text',
    'problem.not_an_access_key': 'Not the 44 characters of an NF-e access key',
    'problem.wrong_check_digit': 'The access key’s check digit is wrong',
    'problem.email_dropped': 'Not an e-mail address, so it is left out',
    'problem.no_value': 'The invoice has no value, and is imported without one',
    'problem.other_document': 'Not an NF-e invoice but another document: {{limit}}',
    'problem.summary_document':
      'Only the summary of an NF-e, with no address or items. Use the full XML',
    'problem.cancellation_event':
      'The cancellation of an NF-e. Leave it out, and take that invoice off its stop if it was imported',
    'problem.cancelled_invoice': 'This invoice was cancelled',
    'problem.unauthorised_invoice':
      'The tax authority did not authorise this invoice (status {{limit}})',
    'problem.trip_conflict': 'Row {{limit}} says otherwise for the same trip',
    'problem.invoice_conflict': 'Row {{limit}} says otherwise for the same invoice',
    'problem.key_reused': 'Row {{limit}} gives this access key to another invoice',
    'problem.invoice_elsewhere': 'Row {{limit}} puts this invoice on another stop or trip',
    'problem.repeated_invoice': 'Also in {{limit}}, and read once',
    'problem.pin_unusable': 'Not usable coordinates, so they are left out',
    'problem.pin_swapped': 'Latitude and longitude look swapped, so they are left out',
    'problem.pin_sign': 'A minus sign looks wrong, so the coordinates are left out',
    'problem.pin_at_sea': 'These coordinates are out at sea, so they are left out',
    'problem.pin_far': '{{limit}} km from the rest of the trip, so the coordinates are left out',
    'problem.unknown_vehicle': 'No active vehicle has this plate',
    'problem.unknown_driver': 'No active driver has this name, e-mail or licence',
    'problem.ambiguous_driver': 'Several drivers have this name',
    'problem.trip_closed': 'This trip is finished or cancelled. Use another code',
    'problem.too_many_stops': 'A trip takes at most {{limit}} deliveries',
    'problem.trip_kept':
      'The trip has started or closed, and keeps its own vehicle, driver and start',
    'problem.entry_erased':
      'This person’s data was erased, so the row is left out. If they are back, add them by hand',
    'problem.person_erased': 'This customer’s data was erased, so this delivery is not taken again',
    'problem.trip_stays_cancelled':
      'This trip was cancelled, and stays so. To plan it again, give it a code',
    'problem.signed_late': 'A driver has signed for it, so it is left as it is. See its late note',
    'problem.address_kept': 'The stop keeps the address that a spreadsheet or your ERP gave it',
    'problem.rest_waits':
      'Already signed for, with further goods waiting as another stop. Correct that stop in the Control Tower',
    'problem.other_vehicle':
      'Stays on trip {{limit}}, which has another vehicle. Change that trip’s vehicle, or give these stops another trip',
    'problem.stays_waiting': 'Stays under To plan. To put it on this vehicle, give the trip a code',
    'problem.already_resolved': 'Already resolved on trip {{limit}}, and left as it is',
    'problem.already_planned': 'Already on trip {{limit}}, and left as it is',
    'problem.already_returned': 'Was taken off its trip, and is left as it is',
    'problem.too_many_entries': 'One import of drivers, vehicles or sites takes at most 5,000 rows',
    'problem.not_a_sheet': 'Only CSV and XLSX files are read here',
    'problem.no_entries': 'There is nothing to import in it',
    'problem.no_driver_column':
      'No column was recognised as the driver’s name. Say which one holds it',
    'problem.no_licence_column':
      'A new driver needs a licence number. Say which column holds it, or add one',
    'problem.no_plate_column': 'No column was recognised as the plate. Say which one holds it',
    'problem.no_model_column':
      'A new vehicle needs its model. Say which column holds it, or add one',
    'problem.no_capacity_column':
      'A new vehicle needs its capacity. Say which column holds it, or add one',
    'problem.no_name_column':
      'A new site needs its own name or its customer’s. Say which column holds it',
    'problem.not_a_weight': 'Write the weight with its unit, such as 3,500 kg or 3.5 t',
    'problem.mobile_left_out': 'Not a mobile number with its area code, so it is left out',
    'problem.first_mobile_kept': 'A driver has one mobile number, so only the first is kept',
    'problem.hours_left_out':
      'Not understood, so this row’s hours are left out. Write them as in “Mon–Fri 8:00–12:00”',
    'problem.too_many_periods': 'A site has at most {{limit}} periods of receiving hours',
    'problem.vehicle_left_out':
      'No vehicle has this plate, so the driver does not get it. A model and a capacity would add it',
    'problem.row_out_of_use': 'Marked as inactive, so this row is passed over',
    'problem.entry_inactive': 'Deactivated in the Control Tower, and left as it is',
    'problem.row_conflict': 'Row {{limit}} says otherwise, and is followed',
    'problem.two_drivers':
      'Row {{limit}} gives this licence number or e-mail address to another driver',
    'problem.correction_kept':
      'The Control Tower’s value stays, since the file has not changed this one',
    'problem.one_customer': 'A tax id has one customer, so this site goes to {{limit}}',
    'problem.site_stays': 'This site is known under another tax id, and stays with that customer',
    'problem.old_pin_stays':
      'The address changes and the pin does not. Check it on the customer’s page',
  },
  pt: {
    'problem.too_many_bytes':
      'Uma importação aceita no máximo 50 MB, também depois de descompactar',
    'problem.too_many_rows': 'Uma importação aceita no máximo 50.000 linhas',
    'problem.too_many_invoices': 'Uma importação aceita no máximo 5.000 notas em XML',
    'problem.too_many_files': 'Uma importação aceita no máximo 15.000 arquivos',
    'problem.unknown_format': 'Só são lidos arquivos CSV, XLSX, XML de NF-e e zip',
    'problem.old_workbook': 'Planilha antiga ou com senha. Salve como XLSX ou CSV, sem senha',
    'problem.damaged_file': 'O arquivo está corrompido, incompleto ou protegido por senha',
    'problem.no_rows': 'Não há paradas nele',
    'problem.broken_quotes': 'Um valor abre aspas e não as fecha',
    'problem.extra_cells':
      'Há mais valores do que colunas. Ponha entre aspas os valores que contêm o separador',
    'problem.not_a_stop': 'Ignorada por ser um título ou rodapé',
    'problem.no_address_column': 'Nenhuma coluna foi reconhecida como endereço. Indique qual é',
    'problem.no_invoice_column':
      'Nenhuma coluna traz o número da nota ou do pedido, então esta não é importada',
    'problem.no_customer_column':
      'Nenhuma coluna traz o cliente, então cada parada usa o endereço como nome',
    'problem.half_an_item':
      'Itens precisam das colunas de descrição e quantidade, então nenhum é lido',
    'problem.column_not_imported': 'Esta coluna não é importada',
    'problem.hidden_sheet': 'Esta aba está oculta, então é ignorada',
    'problem.hidden_rows': 'Linhas ocultas ou filtradas são ignoradas: {{limit}} nesta aba',
    'problem.filler': 'Lido como vazio, em toda esta coluna',
    'problem.sheet_error_as_empty': 'Erro de planilha, lido como vazio em toda esta coluna',
    'problem.value_left_out': 'Este valor não serve para a coluna, então fica de fora',
    'problem.cut_short': 'Só ficam os primeiros {{limit}} caracteres',
    'problem.no_customer': 'Está sem nome, então a parada usa o endereço como nome',
    'problem.no_invoice_number':
      'Sem número de nota ou pedido, a parada é importada sem as mercadorias e o valor desta linha',
    'problem.item_left_out': 'Um item precisa de descrição e quantidade, então este fica de fora',
    'problem.window_as_instructions':
      'Não é uma faixa de horário, então vai para o motorista como instrução',
    'problem.stop_conflict':
      'A linha {{limit}} diz outra coisa para a mesma parada, e é ela que vale',
    'problem.inbound_invoice':
      'Nota de entrada: a mercadoria vai para o emitente, não para este endereço. Ignore o arquivo se não for uma parada',
    'problem.complement_invoice':
      'Nota complementar, que em geral não leva mercadoria. Ignore o arquivo se não for uma parada',
    'problem.adjustment_invoice':
      'Nota de ajuste, que em geral não leva mercadoria. Ignore o arquivo se não for uma parada',
    'problem.credit_or_debit_invoice':
      'Nota de crédito ou débito, que em geral não leva mercadoria. Ignore o arquivo se não for uma parada',
    'problem.no_date_column':
      'A hora de saída precisa de uma coluna com a data, então esta não é importada',
    'problem.invoice_total_wins': 'Vale o total da nota, então esta coluna não é importada',
    'problem.sheet_error': 'Há um erro de planilha no lugar do valor',
    'problem.ambiguous_date': 'Nada no arquivo mostra se vem primeiro o dia ou o mês',
    'problem.ambiguous_number': 'Nada no arquivo mostra se este sinal separa decimais ou milhares',
    'problem.rounded_by_sheet':
      'A planilha tratou isto como número e perdeu dígitos. Exporte de novo com a coluna como texto',
    'problem.not_an_access_key': 'Não são os 44 caracteres de uma chave de acesso de NF-e',
    'problem.wrong_check_digit': 'O dígito verificador da chave de acesso está errado',
    'problem.email_dropped': 'Não é um e-mail, então fica de fora',
    'problem.no_value': 'A nota está sem valor e é importada assim',
    'problem.other_document': 'Não é uma NF-e, e sim outro documento: {{limit}}',
    'problem.summary_document': 'É só o resumo da NF-e, sem endereço nem itens. Use o XML completo',
    'problem.cancellation_event':
      'É o cancelamento de uma NF-e. Deixe o arquivo de fora e, se a nota já foi importada, tire-a da parada',
    'problem.cancelled_invoice': 'Esta nota foi cancelada',
    'problem.unauthorised_invoice': 'A SEFAZ não autorizou esta nota (status {{limit}})',
    'problem.trip_conflict': 'A linha {{limit}} diz outra coisa para a mesma viagem',
    'problem.invoice_conflict': 'A linha {{limit}} diz outra coisa para a mesma nota',
    'problem.key_reused': 'A linha {{limit}} usa esta chave de acesso em outra nota',
    'problem.invoice_elsewhere': 'A linha {{limit}} põe esta nota em outra parada ou viagem',
    'problem.repeated_invoice': 'Também está em {{limit}} e é lida uma só vez',
    'problem.pin_unusable': 'As coordenadas não servem, então ficam de fora',
    'problem.pin_swapped': 'Latitude e longitude parecem trocadas, então ficam de fora',
    'problem.pin_sign': 'Um sinal de menos parece errado, então as coordenadas ficam de fora',
    'problem.pin_at_sea': 'Estas coordenadas caem em alto-mar, então ficam de fora',
    'problem.pin_far': 'A {{limit}} km do resto da viagem, então as coordenadas ficam de fora',
    'problem.unknown_vehicle': 'Nenhum veículo ativo tem esta placa',
    'problem.unknown_driver': 'Nenhum motorista ativo tem este nome, e-mail ou CNH',
    'problem.ambiguous_driver': 'Vários motoristas têm este nome',
    'problem.trip_closed': 'Esta viagem foi finalizada ou cancelada. Use outro código',
    'problem.too_many_stops': 'Uma viagem aceita no máximo {{limit}} entregas',
    'problem.trip_kept':
      'A viagem já começou ou foi encerrada, e mantém seu veículo, motorista e saída',
    'problem.entry_erased':
      'Os dados desta pessoa foram apagados, e a linha fica de fora. Se ela voltou, cadastre-a manualmente',
    'problem.person_erased':
      'Os dados deste cliente foram apagados, e esta entrega não é importada de novo',
    'problem.trip_stays_cancelled':
      'Esta viagem foi cancelada e continua assim. Para planejá-la de novo, dê-lhe um código',
    'problem.signed_late':
      'Um motorista já registrou a entrega; fica como está. Veja o registro tardio',
    'problem.address_kept': 'A parada mantém o endereço que veio de uma planilha ou do seu ERP',
    'problem.rest_waits':
      'Já foi assinada, e há mais mercadoria aguardando em outra parada. Corrija essa parada na Torre de Controle',
    'problem.other_vehicle':
      'Continua na viagem {{limit}}, que tem outro veículo. Troque o veículo dela ou indique outra viagem para estas paradas',
    'problem.stays_waiting':
      'Continua em A planejar. Para colocá-la neste veículo, dê um código à viagem',
    'problem.already_resolved': 'Já concluída na viagem {{limit}}; fica como está',
    'problem.already_planned': 'Já está na viagem {{limit}}; fica como está',
    'problem.already_returned': 'Foi retirada da viagem; fica como está',
    'problem.too_many_entries':
      'Uma importação de motoristas, veículos ou locais aceita no máximo 5.000 linhas',
    'problem.not_a_sheet': 'Aqui só são lidos arquivos CSV e XLSX',
    'problem.no_entries': 'Não há nada para importar nele',
    'problem.no_driver_column':
      'Nenhuma coluna foi reconhecida como o nome do motorista. Indique qual é',
    'problem.no_licence_column':
      'Um novo motorista precisa do número da CNH. Indique a coluna ou acrescente uma',
    'problem.no_plate_column': 'Nenhuma coluna foi reconhecida como a placa. Indique qual é',
    'problem.no_model_column':
      'Um novo veículo precisa do modelo. Indique a coluna ou acrescente uma',
    'problem.no_capacity_column':
      'Um novo veículo precisa da capacidade. Indique a coluna ou acrescente uma',
    'problem.no_name_column':
      'Um novo local precisa de nome próprio ou do nome do cliente. Indique a coluna',
    'problem.not_a_weight': 'Escreva o peso com a unidade, como 3.500 kg ou 3,5 t',
    'problem.mobile_left_out': 'Não é um celular com DDD, por isso fica de fora',
    'problem.first_mobile_kept': 'O motorista tem um só celular, por isso fica apenas o primeiro',
    'problem.hours_left_out':
      'Não foi entendido, por isso o horário desta linha fica de fora. Escreva como “seg a sex 8h às 12h”',
    'problem.too_many_periods': 'Um local tem no máximo {{limit}} períodos de recebimento',
    'problem.vehicle_left_out':
      'Nenhum veículo tem esta placa, por isso o motorista fica sem ele. Com modelo e capacidade, ele seria cadastrado',
    'problem.row_out_of_use': 'Marcada como inativa, por isso esta linha é ignorada',
    'problem.entry_inactive': 'Está desativado na Torre de Controle e fica como está',
    'problem.row_conflict': 'A linha {{limit}} diz outra coisa, e é ela que vale',
    'problem.two_drivers': 'A linha {{limit}} dá esta CNH ou este e-mail a outro motorista',
    'problem.correction_kept': 'O valor da Torre de Controle fica, pois o arquivo não mudou este',
    'problem.one_customer':
      'Um CNPJ ou CPF tem um só cliente, por isso este local fica com {{limit}}',
    'problem.site_stays':
      'Este local já existe com outro CNPJ ou CPF e continua com aquele cliente',
    'problem.old_pin_stays':
      'O endereço muda, mas o ponto no mapa não. Confira na página do cliente',
  },
  es: {
    'problem.too_many_bytes': 'Una importación admite como máximo 50 MB, también al descomprimir',
    'problem.too_many_rows': 'Una importación admite como máximo 50.000 filas',
    'problem.too_many_invoices': 'Una importación admite como máximo 5.000 facturas XML',
    'problem.too_many_files': 'Una importación admite como máximo 15.000 archivos',
    'problem.unknown_format': 'Solo se leen archivos CSV, XLSX, XML de NF-e y zip',
    'problem.old_workbook':
      'Es un libro antiguo o con contraseña. Guárdalo como XLSX o CSV, sin contraseña',
    'problem.damaged_file': 'El archivo está dañado, incompleto o protegido con contraseña',
    'problem.no_rows': 'No contiene paradas',
    'problem.broken_quotes': 'Un valor abre comillas y no las cierra',
    'problem.extra_cells':
      'Hay más valores que columnas. Pon entre comillas los que contengan el separador',
    'problem.not_a_stop': 'Se omite por ser un título o un pie',
    'problem.no_address_column': 'Ninguna columna se reconoció como la dirección. Indica cuál es',
    'problem.no_invoice_column':
      'Ninguna columna trae el número de factura o pedido, así que esta no se importa',
    'problem.no_customer_column':
      'Ninguna columna trae el cliente, así que cada parada usa su dirección como nombre',
    'problem.half_an_item':
      'Los artículos necesitan columnas de descripción y cantidad, así que no se leen',
    'problem.column_not_imported': 'Esta columna no se importa',
    'problem.hidden_sheet': 'Esta hoja está oculta, así que se omite',
    'problem.hidden_rows': 'Las filas ocultas o filtradas se omiten: {{limit}} en esta hoja',
    'problem.filler': 'Se lee como vacío en toda esta columna',
    'problem.sheet_error_as_empty':
      'Error de hoja de cálculo, que se lee como vacío en toda esta columna',
    'problem.value_left_out': 'Este valor no corresponde a su columna, así que se omite',
    'problem.cut_short': 'Solo se conservan los primeros {{limit}} caracteres',
    'problem.no_customer': 'No tiene nombre, así que la parada usa su dirección como nombre',
    'problem.no_invoice_number':
      'Sin número de factura o pedido, la parada se importa sin la mercancía ni el importe de esta fila',
    'problem.item_left_out': 'Un artículo necesita descripción y cantidad, así que este se omite',
    'problem.window_as_instructions':
      'No es una franja horaria, así que el conductor lo recibe como instrucción',
    'problem.stop_conflict':
      'La fila {{limit}} dice otra cosa para la misma parada, y es la que vale',
    'problem.inbound_invoice':
      'Factura de entrada: la mercancía va al emisor, no a esta dirección. Omítela si no es una parada',
    'problem.complement_invoice':
      'Factura complementaria, que no suele llevar mercancía. Omítela si no es una parada',
    'problem.adjustment_invoice':
      'Factura de ajuste, que no suele llevar mercancía. Omítela si no es una parada',
    'problem.credit_or_debit_invoice':
      'Nota de crédito o débito, que no suele llevar mercancía. Omítela si no es una parada',
    'problem.no_date_column':
      'La hora de salida necesita una columna con la fecha, así que esta no se importa',
    'problem.invoice_total_wins':
      'Se lee el total de la factura, así que esta columna no se importa',
    'problem.sheet_error': 'Hay un error de hoja de cálculo en lugar del valor',
    'problem.ambiguous_date': 'Nada en el archivo indica si va primero el día o el mes',
    'problem.ambiguous_number': 'Nada en el archivo indica si este signo separa decimales o miles',
    'problem.rounded_by_sheet':
      'La hoja de cálculo lo tomó por un número y perdió dígitos. Expórtalo de nuevo con la columna como texto',
    'problem.not_an_access_key': 'No son los 44 caracteres de una clave de acceso de NF-e',
    'problem.wrong_check_digit': 'El dígito de control de la clave de acceso es incorrecto',
    'problem.email_dropped': 'No es un correo, así que se omite',
    'problem.no_value': 'La factura no tiene importe y se importa sin él',
    'problem.other_document': 'No es una factura NF-e, sino otro documento: {{limit}}',
    'problem.summary_document':
      'Es solo el resumen de una NF-e, sin dirección ni artículos. Usa el XML completo',
    'problem.cancellation_event':
      'Es la anulación de una NF-e. Omite el archivo y, si la factura ya se importó, quítala de su parada',
    'problem.cancelled_invoice': 'Esta factura fue anulada',
    'problem.unauthorised_invoice':
      'La autoridad fiscal no autorizó esta factura (estado {{limit}})',
    'problem.trip_conflict': 'La fila {{limit}} dice otra cosa para el mismo viaje',
    'problem.invoice_conflict': 'La fila {{limit}} dice otra cosa para la misma factura',
    'problem.key_reused': 'La fila {{limit}} usa esta clave de acceso en otra factura',
    'problem.invoice_elsewhere': 'La fila {{limit}} pone esta factura en otra parada u otro viaje',
    'problem.repeated_invoice': 'También está en {{limit}} y se lee una sola vez',
    'problem.pin_unusable': 'Las coordenadas no sirven, así que se omiten',
    'problem.pin_swapped': 'Latitud y longitud parecen intercambiadas, así que se omiten',
    'problem.pin_sign': 'Un signo menos parece incorrecto, así que las coordenadas se omiten',
    'problem.pin_at_sea': 'Estas coordenadas caen en alta mar, así que se omiten',
    'problem.pin_far': 'A {{limit}} km del resto del viaje, así que las coordenadas se omiten',
    'problem.unknown_vehicle': 'Ningún vehículo activo tiene esta matrícula',
    'problem.unknown_driver': 'Ningún conductor activo tiene este nombre, correo o licencia',
    'problem.ambiguous_driver': 'Varios conductores tienen este nombre',
    'problem.trip_closed': 'Este viaje está finalizado o cancelado. Usa otro código',
    'problem.too_many_stops': 'Un viaje admite como máximo {{limit}} entregas',
    'problem.trip_kept':
      'El viaje ya empezó o se cerró, y conserva su vehículo, conductor y salida',
    'problem.entry_erased':
      'Los datos de esta persona se borraron, y la fila queda fuera. Si ha vuelto, añádela a mano',
    'problem.person_erased':
      'Los datos de este cliente se borraron, y esta entrega no se importa de nuevo',
    'problem.trip_stays_cancelled':
      'Este viaje se canceló y sigue así. Para planificarlo de nuevo, dale un código',
    'problem.signed_late':
      'Un conductor ya registró la entrega; queda como está. Revisa su registro tardío',
    'problem.address_kept':
      'La parada conserva la dirección que le dio una hoja de cálculo o tu ERP',
    'problem.rest_waits':
      'Ya está firmada, y hay más mercancía esperando en otra parada. Corrige esa parada en la Torre de Control',
    'problem.other_vehicle':
      'Sigue en el viaje {{limit}}, que tiene otro vehículo. Cambia su vehículo o indica otro viaje para estas paradas',
    'problem.stays_waiting':
      'Sigue en Por planificar. Para ponerla en este vehículo, dale un código al viaje',
    'problem.already_resolved': 'Ya resuelta en el viaje {{limit}}; queda como está',
    'problem.already_planned': 'Ya está en el viaje {{limit}}; queda como está',
    'problem.already_returned': 'Se retiró de su viaje; queda como está',
    'problem.too_many_entries':
      'Una importación de conductores, vehículos o lugares admite como máximo 5000 filas',
    'problem.not_a_sheet': 'Aquí solo se leen archivos CSV y XLSX',
    'problem.no_entries': 'No contiene nada que importar',
    'problem.no_driver_column':
      'No se reconoció ninguna columna como el nombre del conductor. Indica cuál es',
    'problem.no_licence_column':
      'Un conductor nuevo necesita su número de licencia. Indica la columna o añade una',
    'problem.no_plate_column': 'No se reconoció ninguna columna como la matrícula. Indica cuál es',
    'problem.no_model_column':
      'Un vehículo nuevo necesita su modelo. Indica la columna o añade una',
    'problem.no_capacity_column':
      'Un vehículo nuevo necesita su capacidad. Indica la columna o añade una',
    'problem.no_name_column':
      'Un lugar nuevo necesita su nombre o el de su cliente. Indica la columna',
    'problem.not_a_weight': 'Escribe el peso con su unidad, como 3.500 kg o 3,5 t',
    'problem.mobile_left_out': 'No es un móvil con su prefijo, así que se omite',
    'problem.first_mobile_kept': 'Un conductor tiene un solo móvil, así que se guarda el primero',
    'problem.hours_left_out':
      'No se entendió, así que se omite el horario de esta fila. Escríbelo como «lun a vie 8:00–12:00»',
    'problem.too_many_periods': 'Un lugar tiene como máximo {{limit}} periodos de recepción',
    'problem.vehicle_left_out':
      'Ningún vehículo tiene esta matrícula, así que no se asigna al conductor. Con modelo y capacidad se añadiría',
    'problem.row_out_of_use': 'Marcada como inactiva, así que esta fila se omite',
    'problem.entry_inactive': 'Está desactivado en la Torre de Control y se queda como está',
    'problem.row_conflict': 'La fila {{limit}} dice otra cosa, y es la que vale',
    'problem.two_drivers': 'La fila {{limit}} da esta licencia o este correo a otro conductor',
    'problem.correction_kept':
      'Se queda el valor de la Torre de Control, porque el archivo no cambió este',
    'problem.one_customer':
      'Una identificación fiscal tiene un solo cliente, así que este lugar va a {{limit}}',
    'problem.site_stays':
      'Este lugar ya existe con otra identificación fiscal y sigue con ese cliente',
    'problem.old_pin_stays':
      'La dirección cambia, pero el punto del mapa no. Revísalo en la página del cliente',
  },
});
