import type { Language } from '@haulnote/contract/core/language';
import type { Register } from '@haulnote/contract/imports/register.schema';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { defineTemplate, type Example, type Template } from '../template';

const VEHICLE: Example = {
  vehiclePlate: 'ABC1D23',
  model: 'Iveco Daily',
  capacityKg: '3500',
  trackerId: '',
};

const DRIVER: Example = {
  driverName: 'Ana Souza',
  licenceNumber: '12345678900',
  mobile: '(21) 99555-0100',
  email: 'ana@example.com',
  ...VEHICLE,
};

const HOURS = [
  { days: [1, 2, 3, 4, 5], from: '08:00', to: '17:00' },
  { days: [6], from: '08:00', to: '12:00' },
];

const SITE: Example = {
  customerName: 'ACME',
  taxId: '11.222.333/0001-81',
  siteName: '',
  addressText: 'Rua Álvares de Castro, 100',
  district: 'Centro',
  city: 'Maricá',
  state: 'RJ',
  postalCode: '24900-880',
  receivingHours: (language: Language) => describeReceivingHours(HOURS, language),
  phone: '(21) 5555-0100',
  email: 'acme@example.com',
  instructions: '',
  lat: '-22.9194',
  lng: '-42.8186',
};

export const REGISTER_TEMPLATES: Record<Register, Template> = {
  drivers: defineTemplate('drivers-template', [DRIVER]),
  vehicles: defineTemplate('vehicles-template', [VEHICLE]),
  sites: defineTemplate('sites-template', [SITE]),
};
