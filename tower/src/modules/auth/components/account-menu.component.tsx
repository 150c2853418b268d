import { LANGUAGES } from '@haulnote/contract/core/language';
import { LANGUAGE_NAMES } from '@haulnote/presentation/text/translate';
import { Avatar, Box, Group, Menu, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoCheckmark, IoChevronDown, IoKeyOutline, IoLogOutOutline } from 'react-icons/io5';
import { chooseLanguage, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { DiscardQuestion } from '../../../shared/leaving/discard-question.component';
import { hasUnsavedWork } from '../../../shared/leaving/unsaved-work.hook';
import { useSession } from '../../../shared/session.context';
import { authText } from '../auth.locales';
import { useSignOut } from '../hooks/sign-out.hook';
import { PasswordDialog } from './password-dialog.component';

export const AccountMenu = (): ReactNode => {
  const t = useText(authText);
  const spoken = useLanguage();
  const { account, company } = useSession();
  const [isChangingPassword, passwordDialog] = useDisclosure();
  const [isAsking, question] = useDisclosure();
  const signOut = useSignOut();
  const askOrSignOut = (): void => (hasUnsavedWork() ? question.open() : signOut());
  return (
    <>
      <Menu position="bottom-end" width={220} shadow="md">
        <Menu.Target>
          <UnstyledButton bdrs="md">
            <Group gap="xs" wrap="nowrap">
              <Avatar name={account.name} color="action" variant="filled" size={34} />
              <Box maw={200} visibleFrom="sm">
                <Text fw={600} lh={1.2} truncate>
                  {account.name}
                </Text>
                <Text size="xs" c="dimmed" truncate>
                  {company.name}
                </Text>
              </Box>
              <IoChevronDown aria-hidden />
            </Group>
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{t('language')}</Menu.Label>
          {LANGUAGES.map(language => (
            <Menu.Item
              key={language}
              lang={language}
              rightSection={language === spoken && <IoCheckmark aria-hidden />}
              onClick={() => chooseLanguage(language)}
            >
              {LANGUAGE_NAMES[language]}
            </Menu.Item>
          ))}
          <Menu.Divider />
          <Menu.Item leftSection={<IoKeyOutline aria-hidden />} onClick={passwordDialog.open}>
            {t('changePassword')}
          </Menu.Item>
          <Menu.Item
            color="failed"
            leftSection={<IoLogOutOutline aria-hidden />}
            onClick={askOrSignOut}
          >
            {t('signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {isChangingPassword && <PasswordDialog onClose={passwordDialog.close} />}
      {isAsking && <DiscardQuestion onKeep={question.close} onDiscard={signOut} />}
    </>
  );
};
