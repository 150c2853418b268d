import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { BestOrder, StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { Button, List, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { Dialog, DialogButtons } from '../../../shared/ui/dialog.component';
import { useTask } from '../../tasks';
import { estimateText } from '../estimate.locales';
import { BeforeAndAfter } from './before-and-after.component';
import { EstimateBasis } from './estimate-basis.component';
import { SearchProgress } from './search-progress.component';

interface BestOrderDialogProps {
  taskId: string;
  stops: readonly StopToPlan[];
  isSaving?: boolean;
  onAccept(order: BestOrder): void;
  onClose(): void;
}

export const BestOrderDialog = ({
  taskId,
  stops,
  isSaving,
  onAccept,
  onClose,
}: BestOrderDialogProps): ReactNode => {
  const t = useText(estimateText);
  const common = useText(commonText);
  const { status, cancel } = useTask<BestOrder>(taskId);
  const order = status?.result;
  const close = (): void => {
    if (!order) cancel();
    onClose();
  };

  return (
    <Dialog title={t('bestOrder')} size={560} onClose={close}>
      {order ? (
        <Stack gap="sm">
          <BeforeAndAfter
            before={order.before}
            after={order.after}
            figures={['metres', 'seconds']}
          />
          <EstimateBasis stops={stops} />
          {order.to.join() === order.from.join() ? (
            <>
              <Text fw={700} role="status">
                {t('noBetterOrder')}
              </Text>
              <Button ml="auto" variant="default" onClick={close}>
                {common('close')}
              </Button>
            </>
          ) : (
            <>
              <List
                type="ordered"
                size="sm"
                mah={260}
                py="xs"
                pl={44}
                bg={palette.page}
                bdrs="md"
                tabIndex={0}
                aria-label={t('bestOrder')}
                style={{ overflowY: 'auto' }}
              >
                {inOrderOf(order.to, stops).map(({ id, customerName }) => (
                  <List.Item key={id}>
                    {customerName}{' '}
                    <Text span size="xs" c="dimmed">
                      {t('was', { position: order.from.indexOf(id) + 1 })}
                    </Text>
                  </List.Item>
                ))}
              </List>
              <DialogButtons
                label={t('accept')}
                isBusy={isSaving}
                onConfirm={() => onAccept(order)}
                onCancel={close}
              />
            </>
          )}
        </Stack>
      ) : (
        <SearchProgress taskId={taskId} />
      )}
    </Dialog>
  );
};
