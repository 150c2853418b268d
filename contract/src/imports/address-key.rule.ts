import { LIMITS } from '../core/limits';
import { plainWords } from '../core/plain-words.util';

// Sites store their key, so a change here needs a migration. The one that made the sites has the same steps.
export const SHORT_FORMS: ReadonlyMap<string, string> = new Map(
  `rua=r avenida=av avda=av alameda=al estrada=estr est=estr rodovia=rod travessa=tv trav=tv praca=pc pca=pc
  largo=lgo doutor=dr doctor=dr doutora=dra professor=prof professora=profa presidente=pres governador=gov
  senador=sen deputado=dep prefeito=pref vereador=ver engenheiro=eng coronel=cel general=gen gal=gen gral=gen
  marechal=mal almirante=alm capitao=cap tenente=ten padre=pe santa=sta santo=sto jardim=jd vila=vl parque=pq
  apartamento=ap apto=ap apartment=ap apt=ap bloco=bl loja=lj sala=sl quadra=qd lote=lt calle=c cl=c
  carrera=cra carretera=ctra plaza=pza colonia=col avenue=av ave=av street=st road=rd drive=dr lane=ln
  boulevard=blvd highway=hwy suite=ste`
    .split(/\s+/)
    .map(pair => pair.split('=') as [string, string]),
);

const LONG_FORM = new RegExp(`(?<![^ ])(?:${[...SHORT_FORMS.keys()].join('|')})(?![^ ])`, 'g');

/** 1.200 and 90035-191 are one number each, and 12A is 12 A. */
const withPlainNumbers = (text: string): string =>
  text
    .replace(/(\d)\.(\d{3})/g, '$1$2')
    .replace(/(\d{5})-(\d{3})/g, '$1$2')
    .replace(/\d+/g, ' $& ');

/** A lone N is kept where it may be a street's name, as in Rua N, or mean north, as in 100 N 12th St. */
const withoutNumberSigns = (words: string): string =>
  words
    .replace(/ (n ?o|nro?|num|numero)(?= \d{1,5}\b)/g, '')
    .replace(/^(\D\S* .+) n(?= \d{1,5}\b)/, '$1')
    .replace(/ (s no?|s[ei][mn] numero)(?= |$)/, ' sn');

/** The same for the usual spellings of one address, such as "Av. Brasil, nº 1.200" and "AVENIDA BRASIL 1200". */
export const addressKeyOf = (addressText: string): string =>
  withoutNumberSigns(plainWords(withPlainNumbers(addressText)))
    .replace(LONG_FORM, word => SHORT_FORMS.get(word) ?? word)
    .slice(0, LIMITS.address);
