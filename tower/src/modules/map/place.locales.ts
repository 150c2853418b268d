import { defineText } from '@haulnote/presentation/text/translate';

/** The bundle of a form with `PlaceFields` includes these. */
export const placeText = defineText('towerPlace', {
  en: {
    address: 'Address',
    pin: 'Pin',
    pinHint: 'Click the map, or type latitude, longitude. It may stay empty.',
    pinCleared: 'The address changed, so its pin was cleared.',
    keepPin: 'It is the same place',
    map: 'Map for placing the pin',
    'problem.not_a_pin': 'Type latitude and longitude, as in -22.9194, -42.8186',
    'problem.pin_sign': 'This is far outside the country. Check the minus signs',
    'problem.pin_swapped': 'Latitude and longitude look swapped',
    'problem.pin_at_sea': 'This is out at sea',
    'problem.pin_unusable': 'Neither latitude nor longitude can be 0',
  },
  pt: {
    address: 'Endereço',
    pin: 'Ponto',
    pinHint: 'Clique no mapa ou digite latitude, longitude. Pode ficar vazio.',
    pinCleared: 'O endereço mudou, então o ponto foi apagado.',
    keepPin: 'É o mesmo lugar',
    map: 'Mapa para marcar o ponto',
    'problem.not_a_pin': 'Digite latitude e longitude, como -22.9194, -42.8186',
    'problem.pin_sign': 'Fica muito longe do país. Confira os sinais de menos',
    'problem.pin_swapped': 'Latitude e longitude parecem trocadas',
    'problem.pin_at_sea': 'Este ponto cai em alto-mar',
    'problem.pin_unusable': 'Latitude e longitude não podem ser 0',
  },
  es: {
    address: 'Dirección',
    pin: 'Punto',
    pinHint: 'Haz clic en el mapa o escribe latitud, longitud. Puede quedar vacío.',
    pinCleared: 'La dirección cambió, así que se borró su punto.',
    keepPin: 'Es el mismo lugar',
    map: 'Mapa para marcar el punto',
    'problem.not_a_pin': 'Escribe latitud y longitud, como -22.9194, -42.8186',
    'problem.pin_sign': 'Queda muy lejos del país. Revisa los signos menos',
    'problem.pin_swapped': 'Latitud y longitud parecen intercambiadas',
    'problem.pin_at_sea': 'Este punto cae en alta mar',
    'problem.pin_unusable': 'Ni la latitud ni la longitud pueden ser 0',
  },
});
