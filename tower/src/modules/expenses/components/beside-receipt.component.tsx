import type { CompanyExpense } from '@haulnote/contract/expenses/review.route';
import { expenseText } from '@haulnote/presentation/expenses/expense.locales';
import { Center, Grid, Image, Stack, Text } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { mediaRepository } from '../../media';
import { reviewText } from '../review.locales';

export interface ExpenseDialogProps {
  /** As the operator saw it, which may no longer be as it stands. */
  expense: CompanyExpense;
  /** Says so when it is not. */
  notice: ReactNode;
  onClose(): void;
}

export const BesideReceipt = ({
  receiptKey,
  children,
}: PropsWithChildren<{ receiptKey: string | null }>): ReactNode => {
  const t = useText(reviewText);
  const field = useText(expenseText);
  const url = receiptKey && mediaRepository.urlOf(receiptKey);
  return (
    <Grid>
      <Grid.Col span={{ base: 12, xs: 5 }}>
        <Center h="100%" mih={80} p="xs" bg={palette.well} bdrs="md">
          {url ? (
            <a href={url} target="_blank" rel="noreferrer">
              <Image src={url} alt={field('receipt')} fit="contain" mah={400} />
            </a>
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
