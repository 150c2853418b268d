import type { Holdings, Person } from '@haulnote/contract/privacy/privacy.schema';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { CheckField } from '../../../shared/forms/fields.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Dialog, DialogButtons } from '../../../shared/ui/dialog.component';
import { Fact } from '../../../shared/ui/fact.component';
import { Loaded } from '../../../shared/ui/loaded.component';
import { erasureText } from '../erasure.locales';
import { peopleText } from '../people.locales';
import { inputFor, privacyRepository, READ_ONCE } from '../privacy.repository';
import { ExportButton } from './export-button.component';

interface EraseDialogProps {
  person: Person;
  onErased(reference: string): void;
  onClose(): void;
}

const Reach = ({ person, counts }: { person: Person } & Pick<Holdings, 'counts'>): ReactNode => {
  const t = useText(erasureText);
  const people = useText(peopleText);
  const format = useFormat();
  const { kind, name, document, phone, email, site } = person;
  const shown = (['stops', 'notes', 'pictures', 'messages', 'packs'] as const).filter(
    key => counts[key] > 0,
  );
  return (
    <Stack gap="xs" p="sm" bg={palette.page} bdrs="md" style={{ overflowWrap: 'anywhere' }}>
      <div>
        <Text size="lg" fw={800}>
          {name ?? phone ?? email}
        </Text>
        <Text c="dimmed">
          {[people(`kind.${kind}`), document, site?.addressText ?? email]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </div>
      {shown.length > 0 && (
        <Group gap="xl">
          {shown.map(key => (
            <Fact key={key} label={t(key)}>
              {format.number(counts[key])}
            </Fact>
          ))}
        </Group>
      )}
    </Stack>
  );
};

const Confirmation = ({
  person,
  holdings: { counts, hasNamesake, presentName, unsentCount },
  onRefused,
  onErased,
  onClose,
}: EraseDialogProps & { holdings: Holdings; onRefused(): void }): ReactNode => {
  const t = useText(erasureText);
  const form = useApiForm({
    text: erasureText,
    initial: { isSure: false },
    check: ({ isSure }) => ({ ...(!isSure && { isSure: 'unconfirmed' }) }),
    send: () =>
      privacyRepository.erase.send({ ...inputFor(person), body: counts }).catch(error => {
        onRefused();
        throw error;
      }),
    onDone: ({ reference }) => onErased(reference),
  });
  return (
    <Stack component="form" gap="sm" onSubmit={form.submit}>
      {presentName && presentName !== person.name && (
        <Banner tone="unsent">{t('renamed', { name: presentName })}</Banner>
      )}
      <Text>
        <b>{t('goes')}</b> {t(`goes.${person.kind}`)} {t('mentionsGo')}{' '}
        {counts.packs > 0 && t('packsGo')}
      </Text>
      <Text>
        <b>{t('stays')}</b> {t(`stays.${person.kind}`)} {t('copiesStay')}
      </Text>
      {hasNamesake && <Text>{t('namesake')}</Text>}
      {counts.notes > 0 && person.kind !== 'contact' && (
        <Banner tone="occurrence">{t(`proofs.${person.kind}`)}</Banner>
      )}
      {unsentCount > 0 && <Banner tone="occurrence">{t('unsent', { count: unsentCount })}</Banner>}
      <CheckField form={form} name="isSure" label={t('isSure')} mt={4} />
      {form.refusal && <Banner tone="failed">{form.refusal}</Banner>}
      <Group justify="space-between" align="flex-end">
        <ExportButton person={person} />
        <DialogButtons
          label={t('confirm')}
          tone="failed"
          isBusy={form.isSending}
          onCancel={onClose}
        />
      </Group>
    </Stack>
  );
};

export const EraseDialog = (props: EraseDialogProps): ReactNode => {
  const t = useText(erasureText);
  const query = useLiveQuery(privacyRepository.holdings, inputFor(props.person), READ_ONCE);
  return (
    <Dialog title={t('title')} size={640} onClose={props.onClose}>
      <Loaded query={query}>
        {holdings => (
          <Stack gap="sm">
            <Reach person={props.person} counts={holdings.counts} />
            {holdings.obstacle ? (
              <Banner tone="unsent">{t(`obstacle.${holdings.obstacle}`)}</Banner>
            ) : (
              <Confirmation {...props} holdings={holdings} onRefused={query.refetch} />
            )}
          </Stack>
        )}
      </Loaded>
    </Dialog>
  );
};
