import { defineExport } from '../exports';
import { IMPORT_TEMPLATE } from './template';

export const sendTemplate = defineExport(import.meta.url, IMPORT_TEMPLATE, 'moment');
