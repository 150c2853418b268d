import type { CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { Center, Grid, Image, Stack, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { RemovedPicture, usePicture } from '../../media';
import { reviewText } from '../review.locales';

export interface ExpenseDialogProps {
  /** As the operator saw it, which may no longer be as it stands. */
  expense: CompanyExpense;
  /** Says so when it is not. */
  notice: ReactNode;
  onClose(): void;
}

const Receipt = ({ storageKey }: { storageKey: string }): ReactNode => {
  const field = useText(expenseText);
  const { url, isRemoved, checkRemoval } = usePicture(storageKey);
  if (isRemoved) return <RemovedPicture width={140} height={100} />;
  return (
    <a href={url} target="_blank" rel="noreferrer">
      <Image src={url} alt={field('receipt')} fit="contain" mah={400} onError={checkRemoval} />
    </a>
  );
};

export const BesideReceipt = ({
  receiptKey,
  children,
}: PropsWithChildren<{ receiptKey: string | null }>): ReactNode => {
  const t = useText(reviewText);
  return (
    <Grid>
      <Grid.Col span={{ base: 12, xs: 5 }}>
        <Center h="100%" mih={80} p="xs" bg={palette.well} bdrs="md">
          {receiptKey ? (
            <Receipt storageKey={receiptKey} />
          ) : (
            <Text c="dimmed">{t('noReceipt')}</Text>
          )}
        </Center>
      </Grid.Col>
      <Grid.Col span={{ base: 12, xs: 7 }}>
        <Stack gap="sm">{children}</Stack>
      </Grid.Col>
    </Grid>
  );
};
