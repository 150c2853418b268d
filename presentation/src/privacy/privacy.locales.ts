import { defineText } from '../text/translate';

export const privacyText = defineText('privacy', {
  en: {
    notice: 'Privacy notice',
    noBrowser: 'This phone has no browser to open it.',
    fileRemoved: 'File removed',
    removed: 'Picture removed',
    removedHint:
      'It was erased with a person’s data, or was older than the company keeps pictures.',
  },
  pt: {
    notice: 'Aviso de privacidade',
    noBrowser: 'Este celular não tem um navegador para abri-lo.',
    fileRemoved: 'Arquivo removido',
    removed: 'Imagem removida',
    removedHint:
      'Ela foi apagada com os dados de uma pessoa, ou passou do prazo em que a empresa guarda imagens.',
  },
  es: {
    notice: 'Aviso de privacidad',
    noBrowser: 'Este teléfono no tiene un navegador para abrirlo.',
    fileRemoved: 'Archivo eliminado',
    removed: 'Imagen eliminada',
    removedHint:
      'Se borró con los datos de una persona, o superó el plazo en que la empresa guarda imágenes.',
  },
});
