import { termText } from '@haulnote/presentation/text/term.locales';
import { translator } from '@haulnote/presentation/text/translate';
import { ignore } from '../../core/async.util';
import type { DeviceServices, PushMessage } from '../../core/device.interface';
import { chatText } from './chat.locales';

export interface Notifier {
  /** Shows a notification in the background, once, whether the socket, a push or a fetch comes first. */
  announce(message: PushMessage): Promise<void>;
  withdraw(messageId: string): void;
  withdrawAll(): void;
}

export const createNotifier = ({ notifications, foreground }: DeviceServices): Notifier => {
  const announced = new Set<string>();
  const withdraw = (id: string): unknown => notifications.cancel(id).catch(ignore);
  return {
    withdraw,
    withdrawAll: () => announced.forEach(id => withdraw(id)),
    announce: async ({ id, body }) => {
      if (announced.has(id)) return;
      announced.add(id);
      if (foreground.get()) return;
      const t = translator(chatText);
      await notifications
        .show({
          id,
          topic: 'chat',
          topicName: t('topic'),
          title: translator(termText)('controlTower'),
          body: body || t('sentPhoto'),
        })
        .catch(ignore);
    },
  };
};
