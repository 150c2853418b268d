import { defineText } from '@haulnote/presentation/text/translate';

export const peopleText = defineText('towerPeople', {
  en: {
    title: 'Find a person',
    searchBy: 'Name, document, phone or e-mail',
    find: 'Find',
    start: 'Has someone asked about their data?',
    startHint:
      'Find a customer, a contact, a receiver, a driver or an operator. You can then export what is held about them, or erase it.',
    nobody: 'Nobody matches',
    nobodyHint: 'Try a part of the name, or their document or phone.',
    hasMore:
      'These are the first {{count}}. Add more of the name, or their place’s name or street.',
    separate:
      'Each row is exported and erased by itself. Rows with one name may be different people.',
    person: 'Person',
    document: 'Document',
    contact: 'Contact',
    place: 'Place',
    erase: 'Erase',
    erased: 'Erased. The audit trail lists this under reference {{reference}}.',
    'kind.customer': 'Customer',
    'kind.site': 'Customer’s site',
    'kind.contact': 'Contact at a site',
    'kind.receiver': 'Receiver',
    'kind.driver': 'Driver',
    'kind.operator': 'Operator',
  },
  pt: {
    title: 'Buscar uma pessoa',
    searchBy: 'Nome, documento, telefone ou e-mail',
    find: 'Buscar',
    start: 'Alguém perguntou sobre os próprios dados?',
    startHint:
      'Busque um cliente, contato, recebedor, motorista ou operador. Depois você pode exportar ou apagar o que está guardado sobre a pessoa.',
    nobody: 'Ninguém encontrado',
    nobodyHint: 'Tente uma parte do nome, o documento ou o telefone.',
    hasMore:
      'Estes são os {{count}} primeiros. Acrescente mais do nome, ou o nome ou a rua do local.',
    separate:
      'Cada linha é exportada e apagada separadamente. Linhas com o mesmo nome podem ser pessoas diferentes.',
    person: 'Pessoa',
    document: 'Documento',
    contact: 'Contato',
    place: 'Local',
    erase: 'Apagar',
    erased: 'Dados apagados. A auditoria registra isso com o protocolo {{reference}}.',
    'kind.customer': 'Cliente',
    'kind.site': 'Local de um cliente',
    'kind.contact': 'Contato de um local',
    'kind.receiver': 'Recebedor',
    'kind.driver': 'Motorista',
    'kind.operator': 'Operador',
  },
  es: {
    title: 'Buscar a una persona',
    searchBy: 'Nombre, documento, teléfono o correo',
    find: 'Buscar',
    start: '¿Alguien ha preguntado por sus datos?',
    startHint:
      'Busca a un cliente, contacto, receptor, conductor u operador. Después puedes exportar o borrar lo que se guarda de esa persona.',
    nobody: 'No se encontró a nadie',
    nobodyHint: 'Prueba con una parte del nombre, el documento o el teléfono.',
    hasMore:
      'Estos son los {{count}} primeros. Añade más del nombre, o el nombre o la calle de su lugar.',
    separate:
      'Cada fila se exporta y se borra por separado. Filas con el mismo nombre pueden ser personas distintas.',
    person: 'Persona',
    document: 'Documento',
    contact: 'Contacto',
    place: 'Lugar',
    erase: 'Borrar',
    erased: 'Datos borrados. La auditoría lo registra con la referencia {{reference}}.',
    'kind.customer': 'Cliente',
    'kind.site': 'Lugar de un cliente',
    'kind.contact': 'Contacto de un lugar',
    'kind.receiver': 'Receptor',
    'kind.driver': 'Conductor',
    'kind.operator': 'Operador',
  },
});
