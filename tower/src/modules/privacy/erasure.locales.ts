import { defineText } from '@haulnote/presentation/text/translate';

export const erasureText = defineText('towerErasure', {
  en: {
    title: 'Erase this person’s data?',
    stops: 'Stops',
    notes: 'Proofs',
    pictures: 'Pictures',
    messages: 'Messages',
    packs: 'Proof packs',
    goes: 'What goes.',
    'goes.customer':
      'Their name, tax id, contacts and addresses, also in the audit trail, and the receivers, remarks, locations and pictures of their deliveries.',
    'goes.site':
      'The site’s name, contacts and address, also in the audit trail, and the receivers, remarks, locations and pictures of its deliveries.',
    'goes.contact':
      'The phone, e-mail address and instructions on the site and the stops that have this contact, also in the audit trail.',
    'goes.receiver':
      'Their name, document and phone, and the signature, stubs, photos and files of each delivery that they signed.',
    'goes.driver':
      'Their account, name, licence and contacts, also in the audit trail, and their chat, receipts, remarks and positions.',
    'goes.operator':
      'Their account, name and e-mail address, also in the audit trail, on messages and on proofs.',
    renamed: 'Today this record is called “{{name}}”. Erase it only if that is the same person.',
    mentionsGo: 'Their details are also cut out of messages and remarks.',
    packsGo: 'Proof packs that name them are deleted whole.',
    stays: 'What stays.',
    'stays.customer': 'The invoices, goods, times and outcomes.',
    'stays.site': 'The customer and its other sites, and the invoices, goods, times and outcomes.',
    'stays.contact':
      'The site, its stops and their proofs. A driver who is on the way loses the number.',
    'stays.receiver': 'The customer, goods, time, place and outcome of those deliveries.',
    'stays.driver': 'Their trips, deliveries, hours and amounts, under no name.',
    'stays.operator': 'What they did and wrote, under no name.',
    copiesStay: 'Backups and files that were already downloaded are not changed.',
    namesake:
      'Another record has this name too, and stays as it is. In messages and remarks, the name is erased only on this person’s own stops and trips.',
    'proofs.customer':
      'Their proofs will no longer show who got the goods, or where. A shipper may refuse them.',
    'proofs.site':
      'Its proofs will no longer show who got the goods, or where. A shipper may refuse them.',
    'proofs.receiver':
      'These proofs will no longer show who signed, or any picture. A shipper may refuse them.',
    'proofs.driver':
      'Proofs and timesheets will no longer name the driver. The law may require you to keep them.',
    'proofs.operator': 'These proofs will no longer say who in the office entered them.',
    unsent_one: 'Their phone last held {{count}} unsent record, which can then never arrive.',
    unsent_other: 'Their phone last held {{count}} unsent records, which can then never arrive.',
    isSure: 'I understand that this cannot be undone',
    confirm: 'Erase for good',
    'problem.unconfirmed': 'Tick this to go on',
    'obstacle.own_account': 'You cannot erase yourself. Ask another administrator.',
    'obstacle.open_trip':
      'This driver has a trip that is planned or under way. End, cancel or reassign it first.',
    'obstacle.unsent_work':
      'This driver’s phone still holds unsent records. Let it send them, or deactivate the driver if the phone is lost.',
    'obstacle.out_of_touch':
      'The office closed or reassigned a trip that concerns this person. Its driver’s phone has not synced since, and may hold unsent records. Let it sync, or deactivate the driver if the phone is lost.',
    'obstacle.open_stop':
      'One of their stops is still to be delivered, or its trip is under way. Deliver or cancel the stop, and let the trip end.',
    'obstacle.pack_in_progress': 'A proof pack is being made. Try again when it is ready.',
    'error.holdings_changed':
      'Nothing was erased, because their records have just changed. Check the figures again.',
    'error.erasure_blocked': 'Nothing was erased, because work for this person is still open.',
  },
  pt: {
    title: 'Apagar os dados desta pessoa?',
    stops: 'Paradas',
    notes: 'Comprovantes',
    pictures: 'Imagens',
    messages: 'Mensagens',
    packs: 'Lotes',
    goes: 'O que é apagado.',
    'goes.customer':
      'Nome, CPF ou CNPJ, contatos e endereços, também na auditoria, e os recebedores, observações, localizações e imagens das suas entregas.',
    'goes.site':
      'Nome, contatos e endereço do local, também na auditoria, e os recebedores, observações, localizações e imagens das suas entregas.',
    'goes.contact':
      'Telefone, e-mail e instruções do local e das paradas que têm este contato, também na auditoria.',
    'goes.receiver':
      'Nome, documento e telefone, e a assinatura, os canhotos, as fotos e os arquivos de cada entrega que assinou.',
    'goes.driver':
      'Conta, nome, habilitação e contatos, também na auditoria, e suas conversas, recibos, observações e posições.',
    'goes.operator': 'Conta, nome e e-mail, também na auditoria, nas mensagens e nos comprovantes.',
    renamed: 'Hoje este registro se chama “{{name}}”. Só apague se for a mesma pessoa.',
    mentionsGo: 'Os dados também saem de mensagens e observações.',
    packsGo: 'Os lotes de comprovantes que citam a pessoa são excluídos por inteiro.',
    stays: 'O que fica.',
    'stays.customer': 'As notas fiscais, mercadorias, horários e resultados.',
    'stays.site':
      'O cliente e seus outros locais, e as notas fiscais, mercadorias, horários e resultados.',
    'stays.contact':
      'O local, suas paradas e os comprovantes. Um motorista a caminho fica sem o número.',
    'stays.receiver': 'O cliente, a mercadoria, o horário, o local e o resultado dessas entregas.',
    'stays.driver': 'Suas viagens, entregas, horas e valores, sem nome.',
    'stays.operator': 'O que fez e escreveu, sem nome.',
    copiesStay: 'Backups e arquivos já baixados não são alterados.',
    namesake:
      'Outro registro também tem este nome e fica como está. Em mensagens e observações, o nome só é apagado nas paradas e viagens desta pessoa.',
    'proofs.customer':
      'Os comprovantes deixarão de mostrar quem recebeu a mercadoria e onde. O embarcador pode recusá-los.',
    'proofs.site':
      'Os comprovantes deixarão de mostrar quem recebeu a mercadoria e onde. O embarcador pode recusá-los.',
    'proofs.receiver':
      'Estes comprovantes ficarão sem quem assinou e sem imagens. O embarcador pode recusá-los.',
    'proofs.driver':
      'Comprovantes e folhas de ponto ficarão sem o nome do motorista. A lei pode exigir que você os guarde.',
    'proofs.operator': 'Estes comprovantes deixarão de dizer quem os lançou no escritório.',
    unsent_one: 'O celular tinha {{count}} registro não enviado, que nunca mais poderá chegar.',
    unsent_other:
      'O celular tinha {{count}} registros não enviados, que nunca mais poderão chegar.',
    isSure: 'Entendo que isso não pode ser desfeito',
    confirm: 'Apagar de vez',
    'problem.unconfirmed': 'Marque para continuar',
    'obstacle.own_account': 'Você não pode apagar os próprios dados. Peça a outro administrador.',
    'obstacle.open_trip':
      'Este motorista tem uma viagem planejada ou em andamento. Encerre, cancele ou transfira a viagem antes.',
    'obstacle.unsent_work':
      'O celular deste motorista ainda tem registros não enviados. Espere o envio, ou desative o motorista se o celular foi perdido.',
    'obstacle.out_of_touch':
      'O escritório encerrou, cancelou ou transferiu uma viagem ligada a esta pessoa. O celular do motorista não sincroniza desde então e pode ter registros não enviados. Espere a sincronização, ou desative o motorista se o celular foi perdido.',
    'obstacle.open_stop':
      'Uma das paradas ainda será entregue, ou a viagem dela está em andamento. Entregue ou cancele a parada e espere o fim da viagem.',
    'obstacle.pack_in_progress':
      'Um lote de comprovantes está sendo gerado. Tente de novo quando ficar pronto.',
    'error.holdings_changed':
      'Nada foi apagado, pois os registros acabaram de mudar. Confira os números de novo.',
    'error.erasure_blocked': 'Nada foi apagado, pois ainda há trabalho em aberto para esta pessoa.',
  },
  es: {
    title: '¿Borrar los datos de esta persona?',
    stops: 'Paradas',
    notes: 'Comprobantes',
    pictures: 'Imágenes',
    messages: 'Mensajes',
    packs: 'Lotes',
    goes: 'Qué se borra.',
    'goes.customer':
      'Su nombre, identificación fiscal, contactos y direcciones, también en la auditoría, y los receptores, observaciones, ubicaciones e imágenes de sus entregas.',
    'goes.site':
      'El nombre, los contactos y la dirección del lugar, también en la auditoría, y los receptores, observaciones, ubicaciones e imágenes de sus entregas.',
    'goes.contact':
      'El teléfono, el correo y las instrucciones del lugar y de las paradas con este contacto, también en la auditoría.',
    'goes.receiver':
      'Su nombre, documento y teléfono, y la firma, los talones, las fotos y los archivos de cada entrega que firmó.',
    'goes.driver':
      'Su cuenta, nombre, licencia y contactos, también en la auditoría, y su chat, recibos, observaciones y posiciones.',
    'goes.operator':
      'Su cuenta, nombre y correo, también en la auditoría, en los mensajes y en los comprobantes.',
    renamed: 'Hoy este registro se llama «{{name}}». Bórralo solo si es la misma persona.',
    mentionsGo: 'Sus datos también se quitan de mensajes y observaciones.',
    packsGo: 'Los lotes de comprobantes que la nombran se eliminan enteros.',
    stays: 'Qué queda.',
    'stays.customer': 'Las facturas, mercancías, horas y resultados.',
    'stays.site': 'El cliente y sus otros lugares, y las facturas, mercancías, horas y resultados.',
    'stays.contact':
      'El lugar, sus paradas y los comprobantes. Un conductor en camino se queda sin el número.',
    'stays.receiver':
      'El cliente, la mercancía, la hora, el lugar y el resultado de esas entregas.',
    'stays.driver': 'Sus viajes, entregas, horas e importes, sin nombre.',
    'stays.operator': 'Lo que hizo y escribió, sin nombre.',
    copiesStay: 'Las copias de seguridad y los archivos ya descargados no cambian.',
    namesake:
      'Otro registro tiene también este nombre y queda como está. En mensajes y observaciones, el nombre solo se borra en las paradas y viajes de esta persona.',
    'proofs.customer':
      'Los comprobantes ya no mostrarán quién recibió la mercancía ni dónde. El remitente puede rechazarlos.',
    'proofs.site':
      'Los comprobantes ya no mostrarán quién recibió la mercancía ni dónde. El remitente puede rechazarlos.',
    'proofs.receiver':
      'Estos comprobantes ya no mostrarán quién firmó ni ninguna imagen. El remitente puede rechazarlos.',
    'proofs.driver':
      'Los comprobantes y las hojas de horas ya no nombrarán al conductor. La ley puede obligarte a guardarlos.',
    'proofs.operator': 'Estos comprobantes ya no dirán quién los registró en la oficina.',
    unsent_one: 'Su teléfono tenía {{count}} registro sin enviar, que ya nunca podrá llegar.',
    unsent_other: 'Su teléfono tenía {{count}} registros sin enviar, que ya nunca podrán llegar.',
    isSure: 'Entiendo que esto no se puede deshacer',
    confirm: 'Borrar para siempre',
    'problem.unconfirmed': 'Márcalo para continuar',
    'obstacle.own_account': 'No puedes borrar tus propios datos. Pídeselo a otro administrador.',
    'obstacle.open_trip':
      'Este conductor tiene un viaje planificado o en curso. Termínalo, cancélalo o reasígnalo antes.',
    'obstacle.unsent_work':
      'El teléfono de este conductor aún tiene registros sin enviar. Espera a que los envíe, o desactiva al conductor si el teléfono se perdió.',
    'obstacle.out_of_touch':
      'La oficina cerró o reasignó un viaje relacionado con esta persona. El teléfono del conductor no se sincroniza desde entonces y puede tener registros sin enviar. Espera a que se sincronice, o desactiva al conductor si el teléfono se perdió.',
    'obstacle.open_stop':
      'Una de sus paradas está por entregar, o su viaje está en curso. Entrega o cancela la parada y espera a que termine el viaje.',
    'obstacle.pack_in_progress':
      'Se está generando un lote de comprobantes. Inténtalo de nuevo cuando esté listo.',
    'error.holdings_changed':
      'No se borró nada, porque sus registros acaban de cambiar. Revisa de nuevo las cifras.',
    'error.erasure_blocked': 'No se borró nada, porque aún hay trabajo abierto para esta persona.',
  },
});
