import { randomUUID } from 'node:crypto';
import { getTowerSession } from '@haulnote/contract/auth/tower-session.route';
import type { AuthorRole } from '@haulnote/contract/chat/chat.schema';
import dayjs from 'dayjs';
import type { Actor } from '../../server/src/core/access/actors';
import { markRead, postMessage } from '../../server/src/modules/chat/message.service';
import type { DemoStep } from './demo.interface';
import { drawCargoPhoto } from './pictures';

type Line = [minutesAgo: number, from: AuthorRole, body: string, hasPhoto?: boolean];

/** One for each demo driver. Whoever answers has read what came before; the last lines stay unread. */
const CONVERSATIONS: Line[][] = [
  [
    [1470, 'driver', 'O gerente não reconhece o pedido da terceira parada. O que faço?'],
    [1467, 'tower', 'Registre a recusa e traga a mercadoria de volta. Já avisamos o comercial.'],
    [1465, 'driver', 'Combinado.'],
    [12, 'tower', 'Marcos, sua carga de hoje já está conferida na doca 2.'],
  ],
  [
    [64, 'driver', 'Dois volumes chegaram molhados. O cliente só aceita o restante.', true],
    [61, 'tower', 'Pode lançar como entrega parcial. Obrigado pela foto.'],
    [58, 'driver', 'Lançado. Seguindo para a próxima.'],
    [57, 'tower', 'Boa viagem!'],
  ],
  [
    [55, 'tower', 'Sérgio, o abastecimento passou do limite. Foi no cartão da empresa?'],
    [9, 'driver', 'Foi sim, enchi o tanque para a semana.'],
    [8, 'driver', 'A segunda entrega foi no depósito novo do cliente, fora do ponto do mapa.'],
  ],
];

export const seedChat: DemoStep = async ({ server: { services }, drivers, operator }) => {
  const actorOf = (id: string): Promise<Actor> =>
    services.db
      .selectFrom('accounts')
      .select(['id', 'companyId', 'role', 'name', 'id as sessionId'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  const tower = await actorOf((await operator.call(getTowerSession)).account.id);

  for (const [index, { id: driverId, upload }] of drivers.entries()) {
    const authors = { tower, driver: await actorOf(driverId) };
    for (const [minutesAgo, from, body, hasPhoto] of CONVERSATIONS[index] ?? []) {
      const { seq } = await postMessage(
        services,
        authors[from],
        { driverId },
        {
          id: randomUUID(),
          body,
          mediaKey: hasPhoto ? await upload(await drawCargoPhoto(index)) : null,
          sentAt: dayjs().subtract(minutesAgo, 'minute').toISOString(),
        },
      );
      await markRead(services, authors[from], driverId, seq);
    }
  }
};
