import { defineText } from '@haulnote/presentation/text/translate';

export const settingsPageText = defineText('towerSettingsPage', {
  en: {
    title: 'Settings',
    company: 'Company',
    occurrenceTypes: 'Occurrence types',
    operators: 'Operators',
  },
  pt: {
    title: 'Configurações',
    company: 'Empresa',
    occurrenceTypes: 'Tipos de ocorrência',
    operators: 'Operadores',
  },
  es: {
    title: 'Ajustes',
    company: 'Empresa',
    occurrenceTypes: 'Tipos de incidencia',
    operators: 'Operadores',
  },
});
