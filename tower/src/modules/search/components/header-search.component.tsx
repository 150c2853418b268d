import { LIMITS } from '@haulnote/contract/core/limits';
import { Box, Combobox, Group, Kbd, Text, TextInput, useCombobox, useMatches } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { IoSearchOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useSettledText } from '../../../shared/hooks/settled-text.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { useHitGroups, type Hit } from '../hooks/hit-groups.hook';
import { searchText } from '../search.locales';
import { searchRepository } from '../search.repository';

const HitOption = ({ to, title, details, pill }: Hit): ReactNode => (
  <Combobox.Option value={to} py={4}>
    <Group wrap="nowrap" gap="xs">
      <Box flex={1} miw={0}>
        <Text fw={600} truncate>
          {title}
        </Text>
        <Text size="xs" truncate>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Box>
      {pill}
    </Group>
  </Combobox.Option>
);

export const HeaderSearch = (): ReactNode => {
  const t = useText(searchText);
  const common = useText(commonText);
  const hasRoom = useMatches({ base: false, md: true }, { getInitialValueInEffect: false });
  const navigate = useNavigate();
  const combobox = useCombobox();
  const input = useRef<HTMLInputElement>(null);
  // A barcode reader types a key and Enter faster than any answer comes.
  const isEnterWaiting = useRef(false);
  const [typed, setTyped] = useState('');
  const q = useSettledText(typed);
  const { data, error, isPlaceholderData } = useLiveQuery(
    searchRepository.hits,
    { query: { q } },
    {
      enabled: q !== '',
    },
  );
  const groups = useHitGroups(q, q ? data : undefined);
  const isAnswered = q === typed.trim() && data !== undefined && !isPlaceholderData;
  const best = isAnswered ? groups[0]?.hits[0]?.to : undefined;
  const emptyMessage = isAnswered ? t('nothing', { q }) : common('loading');

  const open = (to: string): void => {
    navigate(to);
    setTyped('');
    input.current?.blur();
  };
  const offer = useEffectEvent((to: string) =>
    isEnterWaiting.current ? open(to) : combobox.selectFirstOption(),
  );
  useEffect(() => {
    if (best) offer(best);
  }, [best]);
  useHotkeys([['mod+K', () => input.current?.focus()]], []);

  return (
    <Combobox store={combobox} shadow="md" onOptionSubmit={open}>
      <Combobox.Target ref={input} withExpandedAttribute>
        <TextInput
          role="combobox"
          maw={520}
          aria-label={t('label')}
          aria-keyshortcuts="Control+K Meta+K"
          placeholder={t('hint')}
          maxLength={LIMITS.shortText}
          leftSection={<IoSearchOutline aria-hidden />}
          rightSection={
            hasRoom && (
              <Kbd size="sm" aria-hidden>
                Ctrl K
              </Kbd>
            )
          }
          rightSectionWidth={68}
          rightSectionPointerEvents="none"
          value={typed}
          onChange={({ target }) => {
            isEnterWaiting.current = false;
            setTyped(target.value);
            combobox.resetSelectedOption();
            combobox.openDropdown();
          }}
          onKeyDown={({ key }) => {
            if (key !== 'Enter' || combobox.getSelectedOptionIndex() >= 0) return;
            if (best) open(best);
            else isEnterWaiting.current = true;
          }}
          onFocus={() => combobox.openDropdown()}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={typed.trim() === ''}>
        <Combobox.Options aria-label={t('results')} mah="80vh" style={{ overflowY: 'auto' }}>
          {groups.map(({ label, hits }) => (
            <Combobox.Group key={label} label={label}>
              {hits.map(hit => (
                <HitOption key={hit.to} {...hit} />
              ))}
            </Combobox.Group>
          ))}
        </Combobox.Options>
        {groups.length === 0 && (
          <Combobox.Empty role="status">
            {error ? describeError(error) : emptyMessage}
          </Combobox.Empty>
        )}
      </Combobox.Dropdown>
    </Combobox>
  );
};
