import { defineText } from '@haulnote/presentation/text/translate';

/** The audit trail names these fields as their own page does. */
export const accountFieldText = defineText('towerAccountFields', {
  en: {
    licenceNumber: 'Licence',
    role: 'Role',
    'role.operator': 'Operator',
    'role.admin': 'Administrator',
  },
  pt: {
    licenceNumber: 'CNH',
    role: 'Função',
    'role.operator': 'Operador',
    'role.admin': 'Administrador',
  },
  es: {
    licenceNumber: 'Licencia',
    role: 'Rol',
    'role.operator': 'Operador',
    'role.admin': 'Administrador',
  },
});
