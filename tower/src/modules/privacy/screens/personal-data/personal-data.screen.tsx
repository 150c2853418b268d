import { LANGUAGES } from '@haulnote/contract/core/language';
import { LIMITS } from '@haulnote/contract/core/limits';
import type { PrivacySettings } from '@haulnote/contract/privacy/privacy.schema';
import { describeMonths } from '@haulnote/presentation/privacy/months.util';
import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { LANGUAGE_NAMES } from '@haulnote/presentation/text/translate';
import { Button, Card, Group, SimpleGrid, Stack, Text, TextInput, Title } from '@mantine/core';
import type { FormEvent, ReactNode } from 'react';
import {
  IoCheckmarkCircleOutline,
  IoDocumentTextOutline,
  IoImagesOutline,
  IoPersonOutline,
  IoSearchOutline,
} from 'react-icons/io5';
import { useLanguage, useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { EraseDialog } from '../../components/erase-dialog.component';
import { NoticeDialog } from '../../components/notice-dialog.component';
import { PeopleTable } from '../../components/people-table.component';
import { PicturesDialog } from '../../components/pictures-dialog.component';
import { SettingCard } from '../../components/setting-card.component';
import { peopleText } from '../../people.locales';
import { privacySettingsText } from '../../settings.locales';
import { usePersonalDataViewModel } from './personal-data.view-model';

export const PersonalDataScreen = (): ReactNode => {
  const t = useText(peopleText);
  const setting = useText(privacySettingsText);
  const privacy = useText(privacyText);
  const language = useLanguage();
  const { settings, noticeUrl, found, search, dialog, showDialog, reference, finishErasure } =
    usePersonalDataViewModel();
  const close = (): void => showDialog(null);

  const describeWording = (stored: PrivacySettings): string => {
    const own = LANGUAGES.filter(each => stored[each]).map(each => LANGUAGE_NAMES[each]);
    return own.length > 0
      ? setting('ownWording', { languages: own.join(', ') })
      : setting('defaultWording');
  };
  const describeKeeping = ({ pictureMonths }: PrivacySettings): string =>
    pictureMonths
      ? setting('removedAfter', { period: describeMonths(pictureMonths, language) })
      : setting('kept');
  const submit = (event: FormEvent<HTMLFormElement>): void => {
    event.preventDefault();
    search(String(new FormData(event.currentTarget).get('q')));
  };

  return (
    <>
      <Loaded query={settings}>
        {stored => (
          <>
            <SimpleGrid cols={{ base: 1, lg: 2 }}>
              <SettingCard
                icon={IoDocumentTextOutline}
                title={privacy('notice')}
                state={describeWording(stored)}
              >
                <Button component="a" href={noticeUrl} target="_blank" variant="subtle">
                  {setting('view')}
                </Button>
                <Button variant="default" onClick={() => showDialog('notice')}>
                  {setting('editNotice')}
                </Button>
              </SettingCard>
              <SettingCard
                icon={IoImagesOutline}
                title={setting('pictures')}
                state={describeKeeping(stored)}
              >
                <Button variant="default" onClick={() => showDialog('pictures')}>
                  {setting('setTime')}
                </Button>
              </SettingCard>
            </SimpleGrid>
            {dialog === 'notice' && <NoticeDialog settings={stored} onClose={close} />}
            {dialog === 'pictures' && <PicturesDialog settings={stored} onClose={close} />}
          </>
        )}
      </Loaded>
      <Card padding={0}>
        <Stack p="md" gap="sm">
          <Title order={2}>{t('title')}</Title>
          <form role="search" onSubmit={submit}>
            <Group gap="xs" wrap="nowrap" maw={560}>
              <TextInput
                name="q"
                type="search"
                flex={1}
                autoComplete="off"
                aria-label={t('searchBy')}
                placeholder={t('searchBy')}
                maxLength={LIMITS.shortText}
                leftSection={<IoSearchOutline aria-hidden />}
              />
              <Button type="submit" flex="none" loading={found?.isFetching}>
                {t('find')}
              </Button>
            </Group>
          </form>
          {reference && (
            <div role="status">
              <Banner tone="done" icon={IoCheckmarkCircleOutline}>
                {t('erased', { reference })}
              </Banner>
            </div>
          )}
        </Stack>
        {found ? (
          <Loaded query={found}>
            {({ people, hasMore }) =>
              people.length === 0 ? (
                <EmptyState icon={IoSearchOutline} title={t('nobody')} hint={t('nobodyHint')} />
              ) : (
                <>
                  {people.length > 1 && (
                    <Text c="dimmed" size="xs" px="md" pb="xs">
                      {t(hasMore ? 'hasMore' : 'separate', { count: people.length })}
                    </Text>
                  )}
                  <PeopleTable people={people} onErase={showDialog} />
                </>
              )
            }
          </Loaded>
        ) : (
          <EmptyState icon={IoPersonOutline} title={t('start')} hint={t('startHint')} />
        )}
      </Card>
      {dialog && typeof dialog === 'object' && (
        <EraseDialog person={dialog} onErased={finishErasure} onClose={close} />
      )}
    </>
  );
};
