import { defineText } from '@haulnote/presentation/text/translate';

/** How each figure is counted. */
export const methodText = defineText('reportMethods', {
  en: {
    deliveries:
      'Stops that were delivered, partly delivered or refused, on the day of their note and for the driver who recorded it. A note that the office set aside, or has yet to accept, does not count.',
    onTimeInFull:
      'Of the deliveries with a window or receiving hours, those delivered in full by a driver who arrived before closing time. Where no arrival is known, the time of the note is used.',
    firstAttempt:
      'Of the first visits, those where goods were handed over, in full or in part. A second visit to a stop, or a redelivery of its invoices, is not a first visit.',
    returnedValue:
      'The value of invoices refused whole, each time that one came back. Items have no prices, so a partial return is counted but adds no value.',
    timeAtStop:
      'The average time from the driver’s arrival to the saving of the note, attempts included. Where the driver did not tap Arrived, the arrival is inferred, and the stay may have been longer.',
    distance:
      'The final odometer reading less the first, as corrected, of the trips that ended in the period.',
    kmPerLitre:
      'The distance of the trips that ended in the period, over the litres bought on them and not rejected. A tank lasts several trips, so a trip counts if its vehicle was fuelled on it or in the 14 days before. A longer period gives a truer figure.',
    costPerKm:
      'The expenses of the trips that ended in the period, over their distance. Every expense that is not rejected counts, whoever paid. Wages and the vehicle’s own costs are not in it.',
    costPerDelivery:
      'The expenses of the trips that ended in the period, over their stops that were delivered in full or in part. Every expense that is not rejected counts, whoever paid.',
  },
  pt: {
    deliveries:
      'Paradas entregues, entregues em parte ou recusadas, no dia do registro e para o motorista que o fez. Um registro que o escritório desconsiderou, ou ainda não aceitou, não conta.',
    onTimeInFull:
      'Das entregas com janela ou horário de recebimento, as entregues por completo com chegada antes do fim do prazo. Sem chegada conhecida, vale a hora do registro.',
    firstAttempt:
      'Das primeiras visitas, aquelas em que a mercadoria foi entregue, no todo ou em parte. Uma segunda visita à parada, ou a reentrega de suas notas, não é primeira visita.',
    returnedValue:
      'O valor das notas recusadas por inteiro, a cada vez que uma voltou. Os itens não têm preço, então uma devolução parcial é contada, mas não soma valor.',
    timeAtStop:
      'O tempo médio entre a chegada do motorista e o registro salvo, incluindo tentativas. Se o motorista não marcou a chegada, ela é deduzida, e a parada pode ter sido mais longa.',
    distance:
      'O hodômetro final menos o inicial, já corrigidos, das viagens finalizadas no período.',
    kmPerLitre:
      'A distância das viagens finalizadas no período, dividida pelos litros comprados nelas e não rejeitados. Um tanque dura várias viagens, então a viagem conta se o veículo foi abastecido nela ou nos 14 dias anteriores. Um período maior dá um número mais fiel.',
    costPerKm:
      'As despesas das viagens finalizadas no período, divididas pela distância. Conta toda despesa não rejeitada, seja quem for que pagou. Salários e custos fixos do veículo não entram.',
    costPerDelivery:
      'As despesas das viagens finalizadas no período, divididas pelas paradas entregues no todo ou em parte. Conta toda despesa não rejeitada, seja quem for que pagou.',
  },
  es: {
    deliveries:
      'Paradas entregadas, entregadas en parte o rechazadas, en el día de su registro y para el conductor que lo hizo. No cuenta un registro que la oficina descartó o aún no aceptó.',
    onTimeInFull:
      'De las entregas con franja u horario de recepción, las entregadas por completo con llegada antes del cierre. Si no se conoce la llegada, vale la hora del registro.',
    firstAttempt:
      'De las primeras visitas, aquellas en que se entregó mercancía, toda o en parte. Una segunda visita a la parada, o una nueva entrega de sus facturas, no es una primera visita.',
    returnedValue:
      'El valor de las facturas rechazadas por completo, cada vez que una volvió. Los artículos no tienen precio, así que una devolución parcial se cuenta, pero no suma valor.',
    timeAtStop:
      'El tiempo medio entre la llegada del conductor y el registro guardado, intentos incluidos. Si el conductor no marcó la llegada, se deduce, y la parada pudo ser más larga.',
    distance:
      'El odómetro final menos el inicial, ya corregidos, de los viajes finalizados en el período.',
    kmPerLitre:
      'La distancia de los viajes finalizados en el período, entre los litros comprados en ellos y no rechazados. Un tanque dura varios viajes, así que un viaje cuenta si su vehículo repostó en él o en los 14 días anteriores. Un período más largo da una cifra más fiel.',
    costPerKm:
      'Los gastos de los viajes finalizados en el período, entre su distancia. Cuenta todo gasto no rechazado, lo pague quien lo pague. No incluye salarios ni costos fijos del vehículo.',
    costPerDelivery:
      'Los gastos de los viajes finalizados en el período, entre sus paradas entregadas del todo o en parte. Cuenta todo gasto no rechazado, lo pague quien lo pague.',
  },
});
