import { plainWords } from '@haulnote/contract/core/plain-words.util';

const IN_USE =
  /^(active|ac?tiv[oa]|yes|sim|si|[sy1]|true|verdade(i?ro)|ok|alta|disponi[vb](el|le))$/;
const OUT_OF_USE =
  /^(inactive|inac?tiv[oa]|(desac?tivad|desligad|demitid|vendid|baixad|cancelad|encerrad|despedid)[oa]|(de |dad[oa] de )?baja|sold|left|retired|terminated|deactivated|no|nao|[n0]|fals[eo])$/;

export const isOutOfUse = (status: string): boolean => OUT_OF_USE.test(plainWords(status));

export const isStatus = (text: string): boolean =>
  isOutOfUse(text) || IN_USE.test(plainWords(text));
