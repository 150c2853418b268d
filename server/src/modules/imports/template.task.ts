import { defineExport } from '../exports';
import { REGISTER_TEMPLATES } from './registers/register-templates';
import { IMPORT_TEMPLATE } from './template';

export const sendTemplate = defineExport(import.meta.url, IMPORT_TEMPLATE, 'moment');

export const sendRegisterTemplate = {
  drivers: defineExport(import.meta.url, REGISTER_TEMPLATES.drivers, 'moment'),
  vehicles: defineExport(import.meta.url, REGISTER_TEMPLATES.vehicles, 'moment'),
  sites: defineExport(import.meta.url, REGISTER_TEMPLATES.sites, 'moment'),
};
