import { translator, type TextBundle } from '@haulnote/presentation/text/translate';
import { RequestError } from '../../core/request-error';
import { commonText } from './common.locales';

/** A failed request in words. A feature's own codes stand in its bundle as `error.<code>`. */
export const describeError = (error: unknown, own?: TextBundle): string => {
  const key = `error.${error instanceof RequestError ? error.code : 'other'}`;
  const bundle = [own, commonText].find(candidate => candidate && key in candidate.en);
  return bundle ? translator<string>(bundle)(key) : translator(commonText)('error.other');
};
