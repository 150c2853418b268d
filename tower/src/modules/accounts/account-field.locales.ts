import { defineText } from '@haulnote/presentation/text/translate';

/** The audit trail names these fields as their own page does. */
export const accountFieldText = defineText('towerAccountFields', {
  en: {
    licenceNumber: 'Licence',
    role: 'Role',
    'role.operator': 'Operator',
    'role.admin': 'Administrator',
    mobile: 'Mobile',
  },
  pt: {
    licenceNumber: 'CNH',
    role: 'Função',
    'role.operator': 'Operador',
    'role.admin': 'Administrador',
    mobile: 'Celular',
  },
  es: {
    licenceNumber: 'Licencia',
    role: 'Rol',
    'role.operator': 'Operador',
    'role.admin': 'Administrador',
    mobile: 'Móvil',
  },
});
