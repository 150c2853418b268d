import { plainWords } from '@haulnote/contract/core/plain-words.util';
import { anyOf, phrasePattern, standingAlone, wordsOf } from './pattern.rule';

/** Particles, titles, greetings, and what people type for want of a name, in the three languages. */
const EVERYDAY_WORDS = new Set(
  `da das de del do dos el em en la las los na no of on the
  dom don dona dr dra miss mr mrs ms saint san santa santo sao senhor senhora senor senora seu sr sra srta st
  afternoon boa bom buen buena buenas bueno buenos day dia dias good morning night noche noches noite tarde tardes
  anonimo anonymous apagado borrado cliente consumidor customer deleted desconhecido desconocido excluido final
  inativo informado mesma mesmo misma mismo name nao nombre nome not propio propria proprio removed removido
  same sem sin unknown
  caixa conferente conserje desk doca dock door driver encargado front gate gerente guarita manager motorista
  neighbor neighbour portaria porteiro porteria portero recebedor recepcao recepcion reception responsavel
  seguranca security vecina vecino vigia vizinha vizinho zelador`.split(/\s+/),
);

const STREET_WORDS =
  'alameda av avenida calle estrada largo plaza praca rodovia rua travessa'.split(' ');

const AFTER_NO_STREET = `(?<!${standingAlone(anyOf(STREET_WORDS.map(phrasePattern)))}[. ]{1,2})`;
const BEFORE_NO_SURNAME = '(?! (?:d[aeo]s? )?[A-ZÀ-Þ][a-zß-ÿ]{3})';

/** The words of a name that tell its bearer from others. */
export const tellingWordsOf = (name: string): string[] =>
  wordsOf(name)
    .map(plainWords)
    .filter(word => word.length > 1 && !EVERYDAY_WORDS.has(word));

/** The name where it can be told from a greeting, a street and the start of a longer name. Null if it never can. */
export const unmistakablePattern = (name: string): string | null => {
  const { length } = tellingWordsOf(name);
  if (length < 2) return null;
  return `${AFTER_NO_STREET}${phrasePattern(name)}${length === 2 ? BEFORE_NO_SURNAME : ''}`;
};
