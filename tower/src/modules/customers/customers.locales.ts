import { defineText } from '@haulnote/presentation/text/translate';
import { rowText } from '../../shared/lists/row.locales';

export const customersText = defineText('towerCustomers', {
  en: {
    ...rowText.en,
    title: 'Customers',
    search: 'Name or tax id',
    deliveries: 'Deliveries',
    add: 'Add customer',
    edit: 'Edit customer',
    taxIdHint: 'New trips and imports find this customer by it or, if it is empty, by the name.',
    empty: 'No customers yet',
    emptyHint: 'Customers appear here as you plan or import trips. You can also add one now.',
  },
  pt: {
    ...rowText.pt,
    title: 'Clientes',
    search: 'Nome ou CNPJ/CPF',
    deliveries: 'Entregas',
    add: 'Adicionar cliente',
    edit: 'Editar cliente',
    taxIdHint: 'Novas viagens e importações acham o cliente por ele ou, se vazio, pelo nome.',
    empty: 'Nenhum cliente ainda',
    emptyHint:
      'Os clientes aparecem aqui ao planejar ou importar viagens. Você também pode adicionar um agora.',
  },
  es: {
    ...rowText.es,
    title: 'Clientes',
    search: 'Nombre o identificación fiscal',
    deliveries: 'Entregas',
    add: 'Añadir cliente',
    edit: 'Editar cliente',
    taxIdHint:
      'Los viajes nuevos y las importaciones lo buscan por ella o, si falta, por el nombre.',
    empty: 'Aún no hay clientes',
    emptyHint:
      'Los clientes aparecen aquí al planificar o importar viajes. También puedes añadir uno ahora.',
  },
});
