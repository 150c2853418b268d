import { Button, Card, Group, SimpleGrid, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBusinessOutline } from 'react-icons/io5';
import { useText } from '../../../../shared/i18n/text.hook';
import { IconDisc } from '../../../../shared/ui/empty-state.component';
import { Fact } from '../../../../shared/ui/fact.component';
import { CompanyDialog } from '../../components/company-dialog.component';
import { CHOSEN_SETTINGS, YES_NO_SETTINGS } from '../../hooks/setting-names.hook';
import { settingsText } from '../../settings.locales';
import { useCompanyViewModel } from './company.view-model';

export const CompanyScreen = (): ReactNode => {
  const t = useText(settingsText);
  const { company, words, isEditing, editing } = useCompanyViewModel();

  return (
    <Card padding="lg">
      <Group mb="lg" wrap="nowrap">
        <IconDisc icon={IoBusinessOutline} size={44} />
        <Title order={2} flex={1}>
          {company.name}
        </Title>
        <Button onClick={editing.open}>{t('editCompany')}</Button>
      </Group>
      <SimpleGrid cols={{ base: 1, sm: 2, lg: 3 }} spacing="xl">
        {[...CHOSEN_SETTINGS, 'expenseLimit' as const].map(setting => (
          <Fact key={setting} label={t(setting)}>
            {words[setting](company[setting])}
            <Text size="xs" c="dimmed" mt={4}>
              {t(`hint.${setting}`, { limit: words.expenseLimit(company.expenseLimit) })}
            </Text>
          </Fact>
        ))}
        {YES_NO_SETTINGS.map(setting => (
          <Fact key={setting} label={t(setting)}>
            {t(company[setting] ? 'yes' : 'no')}
            <Text size="xs" c="dimmed" mt={4}>
              {t(`hint.${setting}`)}
            </Text>
          </Fact>
        ))}
      </SimpleGrid>
      {isEditing && <CompanyDialog row={company} onClose={editing.close} />}
    </Card>
  );
};
