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
    'error.changed_meanwhile':
      'Someone else changed the marked fields while you were editing. Cancel to see their change, or save again to replace it.',
    'problem.changed_meanwhile': 'Changed by someone else',
  },
  pt: {
    ...nounText.pt,
    active: 'Ativo',
    inactive: 'Inativo',
    unsent: 'Com itens no celular',
    editNamed: 'Editar {{name}}',
    'error.taken': 'Confira os campos marcados.',
    'error.changed_meanwhile':
      'Outra pessoa alterou os campos marcados enquanto você editava. Cancele para ver a alteração ou salve de novo para substituí-la.',
    'problem.changed_meanwhile': 'Alterado por outra pessoa',
  },
  es: {
    ...nounText.es,
    active: 'Activo',
    inactive: 'Inactivo',
    unsent: 'Con elementos en el teléfono',
    editNamed: 'Editar {{name}}',
    'error.taken': 'Revisa los campos marcados.',
    'error.changed_meanwhile':
      'Otra persona cambió los campos marcados mientras editabas. Cancela para ver su cambio o guarda de nuevo para reemplazarlo.',
    'problem.changed_meanwhile': 'Cambiado por otra persona',
  },
});
