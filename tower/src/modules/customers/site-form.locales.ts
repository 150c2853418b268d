import { defineText } from '@haulnote/presentation/text/translate';
import { placeText } from '../map';
import { customersText } from './customers.locales';

export const siteFormText = defineText('towerSiteForm', {
  en: {
    ...customersText.en,
    ...placeText.en,
    'problem.taken': 'This customer has a site with this name and address already',
  },
  pt: {
    ...customersText.pt,
    ...placeText.pt,
    'problem.taken': 'Este cliente já tem um local com este nome e endereço',
  },
  es: {
    ...customersText.es,
    ...placeText.es,
    'problem.taken': 'Este cliente ya tiene un lugar con este nombre y dirección',
  },
});
