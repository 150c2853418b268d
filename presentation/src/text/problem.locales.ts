import type { Language } from '@haulnote/contract/core/language';
import { AMOUNT } from '@haulnote/contract/expenses/expense.rule';
import { localeOf } from './format';
import {
  currentLanguage,
  defineText,
  translator,
  type TextBundle,
  type TextValues,
} from './translate';

const problemText = defineText('problems', {
  en: {
    required: 'Fill this in',
    invalid: 'This value is not valid',
    too_long: 'Use at most {{limit}} characters',
    too_short: 'Use at least {{limit}} characters',
    too_many: 'At most {{limit}} are allowed',
    too_many_goods: 'A trip takes at most 5,000 invoices and 20,000 items',
    too_few: 'Add at least {{limit}}',
    too_large: 'Must be {{limit}} or less',
    too_small: 'Must be {{limit}} or more',
    too_many_decimals: 'Use at most {{limit}} decimal places, and no separator for thousands',
    not_whole: 'Use a whole number, digits only',
    not_a_number: 'Enter a number',
    negative: 'Cannot be negative',
    not_an_amount: 'Enter an amount with at most 2 decimal places',
    not_a_date: 'Enter a real date',
    not_a_time: 'Enter a real date and time',
    not_an_email: 'Enter a valid e-mail address',
    not_a_phone: 'Enter a mobile number with its area code',
    taken: 'This is already in use',
    changed_meanwhile: 'Someone else changed this too',
    unknown: 'This does not exist',
    wrong_password: 'This is not your current password',
    odometer_below_start: 'Must be at least the starting reading, {{limit}} km',
    occurrence_required: 'Choose an occurrence',
    photo_required: 'This occurrence needs at least one photo',
    proof_required: 'Collect a signature or request acceptance by message',
    shortfall_required: 'Lower the delivered quantity of at least one item',
    amount_out_of_range: 'The amount must be between {{min}} and {{max}}',
    litres_required: 'Litres must be greater than 0',
    in_future: 'The time cannot be in the future',
    before_trip_start: 'The time cannot be before the trip started',
  },
  pt: {
    required: 'Preencha este campo',
    invalid: 'Este valor não é válido',
    too_long: 'Use no máximo {{limit}} caracteres',
    too_short: 'Use pelo menos {{limit}} caracteres',
    too_many: 'O máximo permitido é {{limit}}',
    too_many_goods: 'Uma viagem aceita no máximo 5.000 notas e 20.000 itens',
    too_few: 'Adicione pelo menos {{limit}}',
    too_large: 'Deve ser {{limit}} ou menos',
    too_small: 'Deve ser {{limit}} ou mais',
    too_many_decimals: 'Use no máximo {{limit}} casas decimais, sem separador de milhar',
    not_whole: 'Use um número inteiro, só com dígitos',
    not_a_number: 'Digite um número',
    negative: 'Não pode ser negativo',
    not_an_amount: 'Digite um valor com no máximo 2 casas decimais',
    not_a_date: 'Digite uma data válida',
    not_a_time: 'Digite data e hora válidas',
    not_an_email: 'Digite um e-mail válido',
    not_a_phone: 'Digite um celular com DDD',
    taken: 'Já está em uso',
    changed_meanwhile: 'Outra pessoa também alterou este campo',
    unknown: 'Não existe',
    wrong_password: 'Esta não é a sua senha atual',
    odometer_below_start: 'Não pode ser menor que a leitura inicial, {{limit}} km',
    occurrence_required: 'Escolha uma ocorrência',
    photo_required: 'Esta ocorrência exige pelo menos uma foto',
    proof_required: 'Colha a assinatura ou peça o aceite por mensagem',
    shortfall_required: 'Reduza a quantidade entregue de pelo menos um item',
    amount_out_of_range: 'O valor deve ficar entre {{min}} e {{max}}',
    litres_required: 'Os litros devem ser maiores que 0',
    in_future: 'O horário não pode estar no futuro',
    before_trip_start: 'O horário não pode ser anterior ao início da viagem',
  },
  es: {
    required: 'Completa este campo',
    invalid: 'Este valor no es válido',
    too_long: 'Usa como máximo {{limit}} caracteres',
    too_short: 'Usa al menos {{limit}} caracteres',
    too_many: 'El máximo permitido es {{limit}}',
    too_many_goods: 'Un viaje admite como máximo 5.000 facturas y 20.000 artículos',
    too_few: 'Añade al menos {{limit}}',
    too_large: 'Debe ser {{limit}} o menos',
    too_small: 'Debe ser {{limit}} o más',
    too_many_decimals: 'Usa como máximo {{limit}} decimales, sin separador de miles',
    not_whole: 'Usa un número entero, solo con dígitos',
    not_a_number: 'Escribe un número',
    negative: 'No puede ser negativo',
    not_an_amount: 'Escribe un importe con 2 decimales como máximo',
    not_a_date: 'Escribe una fecha válida',
    not_a_time: 'Escribe una fecha y hora válidas',
    not_an_email: 'Escribe un correo válido',
    not_a_phone: 'Escribe un móvil con su código de área',
    taken: 'Ya está en uso',
    changed_meanwhile: 'Otra persona también cambió este campo',
    unknown: 'No existe',
    wrong_password: 'Esta no es tu contraseña actual',
    odometer_below_start: 'No puede ser menor que la lectura inicial, {{limit}} km',
    occurrence_required: 'Elige una incidencia',
    photo_required: 'Esta incidencia necesita al menos una foto',
    proof_required: 'Recoge una firma o pide la aceptación por mensaje',
    shortfall_required: 'Reduce la cantidad entregada de al menos un artículo',
    amount_out_of_range: 'El importe debe estar entre {{min}} y {{max}}',
    litres_required: 'Los litros deben ser mayores que 0',
    in_future: 'La hora no puede estar en el futuro',
    before_trip_start: 'La hora no puede ser anterior al inicio del viaje',
  },
});

/** Their limits are measures. Others are small counts, or names such as a row's or an invoice's number. */
const MEASURED = ['too_large', 'too_small', 'odometer_below_start'];

const valuesOf = (code: string, limit: string | undefined, language: Language): TextValues => {
  const written = (value: string): string =>
    Number(value).toLocaleString(localeOf(language), { maximumFractionDigits: 4 });
  if (code === 'amount_out_of_range') return { min: written(AMOUNT.min), max: written(AMOUNT.max) };
  const isMeasure = limit && MEASURED.includes(code) && Number.isFinite(Number(limit));
  return { limit: isMeasure ? written(limit) : limit };
};

/** A problem code in words. A feature's own codes stand in its bundle as `problem.<code>`. */
export const describeProblem = (
  problem: string,
  own?: TextBundle,
  language: Language = currentLanguage(),
): string => {
  const [code = '', limit] = problem.split(/:(.*)/);
  const values = valuesOf(code, limit, language);
  if (own && `problem.${code}` in own.en)
    return translator(own, language)(`problem.${code}`, values);
  return translator<string>(problemText, language)(
    code in problemText.en ? code : 'invalid',
    values,
  );
};
