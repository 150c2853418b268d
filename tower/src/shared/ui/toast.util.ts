import { notifications } from '@mantine/notifications';

export const showToast = (message: string, tone: 'done' | 'failed' = 'done'): void => {
  notifications.show({
    message,
    color: tone,
    withBorder: true,
    withCloseButton: false,
    autoClose: tone === 'done' ? 2500 : 6000,
  });
};
