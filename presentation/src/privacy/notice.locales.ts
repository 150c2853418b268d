import { defineText } from '../text/translate';

/** A company can reword `default`. The rest follows its settings, so that no edit can make it untrue. */
export const noticeText = defineText('privacyNotice', {
  en: {
    holder:
      '{{carrier}} uses Haulnote to plan and prove its deliveries, and is responsible for this data.',
    'holder.unknown':
      'Several carriers use Haulnote on this server. The one that you work for, or that delivers to you, is responsible for your data. Its own notice is in the app’s Profile and on the links that it sends.',
    default: `# What is collected
From drivers: name, e-mail address, mobile number and licence number; trips, working and driving hours, expenses and receipts, messages, photos and location; and the app’s version and how many records it has yet to send.
From whoever receives goods: name, document number, signature, and photos of the delivery and the signed stub. For an acceptance by message, also the mobile number and the answer.
From customers and their contacts: name, tax id, address, phone, e-mail address, delivery instructions and invoices.
From office staff: name, e-mail address, messages, and the changes that they make.

# What it is for, and who sees it
It is used to plan and make deliveries, prove them, keep drivers’ hours and settle their expenses. Haulnote shows no advertising.
The carrier’s office and its business systems see it, and a driver sees their own trips. The company that shipped the goods gets their proof of delivery. A receiver who has a tracking link can call the driver while the goods are on their way.
A message’s number and text pass through the carrier’s messaging provider. If the app’s error reports are turned on, they go to Sentry without names, messages or pictures.

# Your rights
Ask the carrier for a copy of your data, or to correct or erase it. The law may require it to keep some records for a time.`,
    location: 'When location is read',
    'location.records':
      'The driver’s phone sends its location with the start and end of a trip, a delivery, a journey event and a problem report, and when the driver opens the app or starts navigating during a trip.',
    'tracking.off':
      'During a trip it also sends it about every 2 minutes, but only while the app is on screen.',
    'tracking.on':
      'During a trip it also sends it about every 2 minutes, even behind other apps and with the screen locked. The app says so first, and stops when the trip ends or the driver signs out.',
    'tracking.unknown':
      'During a trip it also sends it about every 2 minutes while the app is on screen. If the carrier tracks trips, that goes on behind other apps and with the screen locked until the trip ends, and the app says so first.',
    'location.others':
      'The app’s map shows drivers their own location without sending it. Phones are not tracked between trips. A vehicle’s own tracker may also report its position during a trip. The pages for receivers never read a location.',
    keeping: 'How long it is kept',
    'pictures.kept': 'Photos, signatures and attached files are kept with no time limit.',
    'pictures.removed': 'Photos, signatures and attached files are removed after {{period}}.',
    'pictures.unknown':
      'Photos, signatures and attached files are kept for as long as each carrier has set.',
    positions_one: 'The route of a trip is removed after {{count}} day.',
    positions_other: 'The route of a trip is removed after {{count}} days.',
    'keeping.others': 'Other records are kept until the carrier erases them.',
    contact: 'Whom to ask',
  },
  pt: {
    holder:
      '{{carrier}} usa o Haulnote para planejar e comprovar suas entregas, e é responsável por estes dados.',
    'holder.unknown':
      'Várias transportadoras usam o Haulnote neste servidor. A responsável pelos seus dados é aquela para a qual você trabalha ou que faz a sua entrega. O aviso dela está no Perfil do aplicativo e nos links que ela envia.',
    default: `# O que é coletado
De motoristas: nome, e-mail, celular e número da habilitação; viagens, jornada e tempo de direção, despesas e recibos, mensagens, fotos e localização; e a versão do aplicativo e quantos registros faltam enviar.
De quem recebe a mercadoria: nome, número do documento, assinatura e fotos da entrega e do canhoto assinado. No aceite por mensagem, também o celular e a resposta.
De clientes e seus contatos: nome, CPF ou CNPJ, endereço, telefone, e-mail, instruções de entrega e notas fiscais.
Da equipe do escritório: nome, e-mail, mensagens e as alterações que faz.

# Para que serve e quem vê
Os dados servem para planejar, fazer e comprovar entregas, controlar a jornada dos motoristas e acertar suas despesas. O Haulnote não exibe publicidade.
O escritório da transportadora e seus sistemas de gestão veem os dados, e cada motorista vê as próprias viagens. O embarcador recebe o comprovante de entrega da sua mercadoria. Quem tem um link de rastreamento pode ligar para o motorista enquanto a mercadoria está a caminho.
O número e o texto de cada mensagem passam pelo provedor de mensagens da transportadora. Se os relatórios de erro do aplicativo estiverem ativados, eles vão para o Sentry sem nomes, mensagens ou imagens.

# Seus direitos
Peça à transportadora uma cópia dos seus dados, ou que os corrija ou apague. A lei pode obrigá-la a guardar alguns registros por um prazo.`,
    location: 'Quando a localização é lida',
    'location.records':
      'O celular do motorista envia a localização no início e no fim da viagem, em cada entrega, em cada evento de jornada, ao informar um problema e, durante a viagem, ao abrir o aplicativo ou iniciar a navegação.',
    'tracking.off':
      'Durante a viagem, também a envia a cada 2 minutos, aproximadamente, mas só com o aplicativo na tela.',
    'tracking.on':
      'Durante a viagem, também a envia a cada 2 minutos, aproximadamente, mesmo com outro aplicativo aberto ou a tela bloqueada. O aplicativo avisa antes, e para quando a viagem termina ou o motorista sai da conta.',
    'tracking.unknown':
      'Durante a viagem, também a envia a cada 2 minutos, aproximadamente, com o aplicativo na tela. Se a transportadora rastreia as viagens, isso continua com outro aplicativo aberto ou a tela bloqueada até o fim da viagem, e o aplicativo avisa antes.',
    'location.others':
      'O mapa do aplicativo mostra ao motorista onde ele está, sem enviar essa localização. Os celulares não são rastreados entre viagens. O rastreador do veículo também pode informar sua posição durante a viagem. As páginas para recebedores nunca leem a localização.',
    keeping: 'Por quanto tempo é guardado',
    'pictures.kept': 'Fotos, assinaturas e arquivos anexos são guardados sem prazo.',
    'pictures.removed': 'Fotos, assinaturas e arquivos anexos são removidos depois de {{period}}.',
    'pictures.unknown':
      'Fotos, assinaturas e arquivos anexos são guardados pelo prazo que cada transportadora define.',
    positions_one: 'O trajeto de uma viagem é removido depois de {{count}} dia.',
    positions_other: 'O trajeto de uma viagem é removido depois de {{count}} dias.',
    'keeping.others': 'Os demais registros ficam guardados até que a transportadora os apague.',
    contact: 'Com quem falar',
  },
  es: {
    holder:
      '{{carrier}} usa Haulnote para planificar y comprobar sus entregas, y es responsable de estos datos.',
    'holder.unknown':
      'Varios transportistas usan Haulnote en este servidor. El responsable de sus datos es aquel para el que usted trabaja o que le hace la entrega. Su propio aviso está en el Perfil de la aplicación y en los enlaces que envía.',
    default: `# Qué se recoge
De los conductores: nombre, correo, móvil y número de licencia; viajes, jornada y tiempo de conducción, gastos y recibos, mensajes, fotos y ubicación; y la versión de la aplicación y cuántos registros le falta enviar.
De quien recibe la mercancía: nombre, número de documento, firma y fotos de la entrega y del talón firmado. En la aceptación por mensaje, también el móvil y la respuesta.
De los clientes y sus contactos: nombre, identificación fiscal, dirección, teléfono, correo, instrucciones de entrega y facturas.
Del personal de oficina: nombre, correo, mensajes y los cambios que hace.

# Para qué sirve y quién lo ve
Los datos sirven para planificar, hacer y comprobar entregas, llevar la jornada de los conductores y liquidar sus gastos. Haulnote no muestra publicidad.
Los ven la oficina del transportista y sus sistemas de gestión, y cada conductor ve sus propios viajes. La empresa que envió la mercancía recibe su comprobante de entrega. Quien tiene un enlace de seguimiento puede llamar al conductor mientras la mercancía está en camino.
El número y el texto de cada mensaje pasan por el proveedor de mensajería del transportista. Si los informes de errores de la aplicación están activados, van a Sentry sin nombres, mensajes ni imágenes.

# Sus derechos
Pida al transportista una copia de sus datos, o que los corrija o los borre. La ley puede obligarle a guardar algunos registros durante un plazo.`,
    location: 'Cuándo se lee la ubicación',
    'location.records':
      'El teléfono del conductor envía su ubicación al iniciar y terminar un viaje, en cada entrega, en cada evento de jornada, al informar de un problema y, durante un viaje, al abrir la aplicación o iniciar la navegación.',
    'tracking.off':
      'Durante el viaje también la envía cada 2 minutos, aproximadamente, pero solo con la aplicación en pantalla.',
    'tracking.on':
      'Durante el viaje también la envía cada 2 minutos, aproximadamente, incluso con otra aplicación abierta o la pantalla bloqueada. La aplicación avisa antes, y se detiene cuando el viaje termina o el conductor cierra sesión.',
    'tracking.unknown':
      'Durante el viaje también la envía cada 2 minutos, aproximadamente, con la aplicación en pantalla. Si el transportista rastrea los viajes, eso sigue con otra aplicación abierta o la pantalla bloqueada hasta el fin del viaje, y la aplicación avisa antes.',
    'location.others':
      'El mapa de la aplicación muestra al conductor dónde está, sin enviar esa ubicación. Los teléfonos no se rastrean entre viajes. El rastreador del vehículo también puede informar de su posición durante un viaje. Las páginas para receptores nunca leen la ubicación.',
    keeping: 'Cuánto tiempo se guarda',
    'pictures.kept': 'Las fotos, las firmas y los archivos adjuntos se guardan sin plazo.',
    'pictures.removed':
      'Las fotos, las firmas y los archivos adjuntos se eliminan después de {{period}}.',
    'pictures.unknown':
      'Las fotos, las firmas y los archivos adjuntos se guardan el plazo que fija cada transportista.',
    positions_one: 'El recorrido de un viaje se elimina después de {{count}} día.',
    positions_other: 'El recorrido de un viaje se elimina después de {{count}} días.',
    'keeping.others': 'Los demás registros se guardan hasta que el transportista los borre.',
    contact: 'A quién dirigirse',
  },
});
