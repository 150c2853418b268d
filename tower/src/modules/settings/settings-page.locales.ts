import { defineText } from '@haulnote/presentation/text/translate';

export const settingsPageText = defineText('towerSettingsPage', {
  en: {
    title: 'Settings',
    company: 'Company',
    personalData: 'Personal data',
    occurrenceTypes: 'Occurrence types',
    maps: 'Maps',
    operators: 'Operators',
  },
  pt: {
    title: 'Configurações',
    company: 'Empresa',
    personalData: 'Dados pessoais',
    occurrenceTypes: 'Tipos de ocorrência',
    maps: 'Mapas',
    operators: 'Operadores',
  },
  es: {
    title: 'Ajustes',
    company: 'Empresa',
    personalData: 'Datos personales',
    occurrenceTypes: 'Tipos de incidencia',
    maps: 'Mapas',
    operators: 'Operadores',
  },
});
