import { API_VERSION } from '@haulnote/contract/core/version';
import { FORMAT_VERSION } from '../../src/store/persistence/format-version';
import * as RECORD_KINDS from '../../src/store/record-kinds';

/** What a later app must know of this one. */
export const PRESENT_APP = {
  apiVersion: API_VERSION,
  formatVersion: FORMAT_VERSION,
  recordKinds: Object.keys(RECORD_KINDS).sort(),
};
