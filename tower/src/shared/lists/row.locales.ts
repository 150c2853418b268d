import { defineText } from '@haulnote/presentation/text/translate';
import { nounText } from '../i18n/noun.locales';

/** For a list whose rows are added and edited in a dialog. Its bundle starts from this. */
export const rowText = defineText('towerRows', {
  en: {
    ...nounText.en,
    active: 'Active',
    inactive: 'Inactive',
    unsent: 'With items on the phone',
    editNamed: 'Edit {{name}}',
    'error.taken': 'Check the marked fields.',
    import: 'Import',
    importSheet: 'Import from a sheet',
  },
  pt: {
    ...nounText.pt,
    active: 'Ativo',
    inactive: 'Inativo',
    unsent: 'Com itens no celular',
    editNamed: 'Editar {{name}}',
    'error.taken': 'Confira os campos marcados.',
    import: 'Importar',
    importSheet: 'Importar de uma planilha',
  },
  es: {
    ...nounText.es,
    active: 'Activo',
    inactive: 'Inactivo',
    unsent: 'Con elementos en el teléfono',
    editNamed: 'Editar {{name}}',
    'error.taken': 'Revisa los campos marcados.',
    import: 'Importar',
    importSheet: 'Importar desde una hoja',
  },
});
