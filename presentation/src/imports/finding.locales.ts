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
    'problem.cancellation_event': 'The cancellation of an NF-e, not an invoice',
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
    'problem.trip_stays_cancelled':
      'This trip was cancelled, and stays so. To plan it again, give it a code',
    'problem.signed_late': 'A driver has signed for it, so it is left as it is. See its late note',
    'problem.already_resolved': 'Already resolved on trip {{limit}}, and left as it is',
    'problem.already_planned': 'Already on trip {{limit}}, and left as it is',
    'problem.already_returned': 'Was taken off its trip, and is left as it is',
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
    'problem.cancellation_event': 'É o cancelamento de uma NF-e, não uma nota',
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
    'problem.trip_stays_cancelled':
      'Esta viagem foi cancelada e continua assim. Para planejá-la de novo, dê-lhe um código',
    'problem.signed_late':
      'Um motorista já registrou a entrega; fica como está. Veja o registro tardio',
    'problem.already_resolved': 'Já concluída na viagem {{limit}}; fica como está',
    'problem.already_planned': 'Já está na viagem {{limit}}; fica como está',
    'problem.already_returned': 'Foi retirada da viagem; fica como está',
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
    'problem.cancellation_event': 'Es la anulación de una NF-e, no una factura',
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
    'problem.trip_stays_cancelled':
      'Este viaje se canceló y sigue así. Para planificarlo de nuevo, dale un código',
    'problem.signed_late':
      'Un conductor ya registró la entrega; queda como está. Revisa su registro tardío',
    'problem.already_resolved': 'Ya resuelta en el viaje {{limit}}; queda como está',
    'problem.already_planned': 'Ya está en el viaje {{limit}}; queda como está',
    'problem.already_returned': 'Se retiró de su viaje; queda como está',
  },
});
