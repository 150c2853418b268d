import { defineText } from '@haulnote/presentation/text/translate';

export const privacySettingsText = defineText('towerPrivacySettings', {
  en: {
    defaultWording: 'The default wording',
    ownWording: 'Your own wording in {{languages}}',
    view: 'View',
    editNotice: 'Edit notice',
    privacyContact: 'Whom to ask about personal data',
    contactHint: 'A name with an e-mail address or a phone. The notice shows it to anyone.',
    en: 'Notice in English',
    pt: 'Notice in Portuguese',
    es: 'Notice in Spanish',
    wordingHint:
      'Begin a line with # for a heading. When location is read and how long data is kept are added from your settings.',
    useDefault: 'Use the default wording',
    pictures: 'Pictures',
    kept: 'Kept with no time limit',
    removedAfter: 'Removed after {{period}}',
    setTime: 'Set a time',
    pictureMonths: 'Keep pictures for',
    noLimit: 'No time limit',
    wouldGo_one:
      '{{total}} picture is older than that. Its removal begins within the hour and cannot be undone.',
    wouldGo_other:
      '{{total}} pictures are older than that. Their removal begins within the hour and cannot be undone.',
    noneWouldGo: 'No picture is that old yet. Each will be removed for good when it is.',
    picturesWarning:
      'This covers signatures, signed stubs, photos, receipts and attached files, and the proof packs that hold them. Check how long your shippers and the law require proofs.',
    saveAndRemove_one: 'Save and remove {{total}} picture',
    saveAndRemove_other: 'Save and remove {{total}} pictures',
  },
  pt: {
    defaultWording: 'O texto padrão',
    ownWording: 'Texto próprio em {{languages}}',
    view: 'Ver',
    editNotice: 'Editar aviso',
    privacyContact: 'Com quem falar sobre dados pessoais',
    contactHint: 'Um nome com e-mail ou telefone. O aviso o mostra a qualquer pessoa.',
    en: 'Aviso em inglês',
    pt: 'Aviso em português',
    es: 'Aviso em espanhol',
    wordingHint:
      'Comece uma linha com # para criar um título. A leitura da localização e os prazos de guarda são incluídos conforme suas configurações.',
    useDefault: 'Usar o texto padrão',
    pictures: 'Imagens',
    kept: 'Guardadas sem prazo',
    removedAfter: 'Removidas depois de {{period}}',
    setTime: 'Definir prazo',
    pictureMonths: 'Guardar imagens por',
    noLimit: 'Sem prazo',
    wouldGo_one:
      '{{total}} imagem é mais antiga que isso. A remoção começa em até uma hora e não pode ser desfeita.',
    wouldGo_other:
      '{{total}} imagens são mais antigas que isso. A remoção começa em até uma hora e não pode ser desfeita.',
    noneWouldGo:
      'Nenhuma imagem é tão antiga ainda. Cada uma será removida de vez ao atingir o prazo.',
    picturesWarning:
      'Vale para assinaturas, canhotos, fotos, recibos e arquivos anexos, e para os lotes de comprovantes que os contêm. Confira por quanto tempo seus embarcadores e a lei exigem os comprovantes.',
    saveAndRemove_one: 'Salvar e remover {{total}} imagem',
    saveAndRemove_other: 'Salvar e remover {{total}} imagens',
  },
  es: {
    defaultWording: 'El texto predeterminado',
    ownWording: 'Texto propio en {{languages}}',
    view: 'Ver',
    editNotice: 'Editar aviso',
    privacyContact: 'A quién dirigirse sobre datos personales',
    contactHint: 'Un nombre con correo o teléfono. El aviso lo muestra a cualquiera.',
    en: 'Aviso en inglés',
    pt: 'Aviso en portugués',
    es: 'Aviso en español',
    wordingHint:
      'Empieza una línea con # para crear un título. La lectura de la ubicación y los plazos de conservación se añaden según tus ajustes.',
    useDefault: 'Usar el texto predeterminado',
    pictures: 'Imágenes',
    kept: 'Se guardan sin plazo',
    removedAfter: 'Se eliminan después de {{period}}',
    setTime: 'Fijar plazo',
    pictureMonths: 'Guardar las imágenes durante',
    noLimit: 'Sin plazo',
    wouldGo_one:
      '{{total}} imagen es más antigua. Su eliminación empieza en menos de una hora y no se puede deshacer.',
    wouldGo_other:
      '{{total}} imágenes son más antiguas. Su eliminación empieza en menos de una hora y no se puede deshacer.',
    noneWouldGo:
      'Ninguna imagen es aún tan antigua. Cada una se eliminará para siempre al cumplir el plazo.',
    picturesWarning:
      'Abarca firmas, talones, fotos, recibos y archivos adjuntos, y los lotes de comprobantes que los contienen. Comprueba cuánto tiempo exigen los comprobantes tus remitentes y la ley.',
    saveAndRemove_one: 'Guardar y eliminar {{total}} imagen',
    saveAndRemove_other: 'Guardar y eliminar {{total}} imágenes',
  },
});
