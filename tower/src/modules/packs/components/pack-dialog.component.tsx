import { findProblems } from '@haulnote/contract/core/problem';
import {
  needsCarrierTaxId,
  problemOfCarrierTaxId,
  usesOcoren,
} from '@haulnote/contract/packs/pack.rule';
import { PackChoice } from '@haulnote/contract/packs/pack.schema';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Anchor, SimpleGrid, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { useApiForm, type ApiForm } from '../../../shared/forms/api-form.hook';
import { CheckField, TextField, useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useIdentifiers, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { Banner } from '../../../shared/ui/banner.component';
import { ShipperSelect, useHasSeveralShippers } from '../../shippers';
import { packsText } from '../packs.locales';
import { packsRepository } from '../packs.repository';
import { OfferSummary } from './offer-summary.component';

const OFFER_REST_MS = 5000;

/** A day that nobody has typed is null, and follows the offer. */
interface PackValues {
  shipperId: string;
  from: string | null;
  to: string | null;
  includesSent: boolean;
  carrierTaxId: string;
}

const choiceOf = ({ shipperId, from, to, includesSent }: PackValues): PackChoice => ({
  shipperId: shipperId || undefined,
  from: from ?? undefined,
  to: to ?? undefined,
  scope: includesSent ? 'all' : 'unsent',
});

export const PackDialog = ({ onClose }: { onClose(): void }): ReactNode => {
  const t = useText(packsText);
  const label = useText(proofText);
  const written = useIdentifiers();
  const language = useLanguage();
  const { company, account } = useSession();
  const hasSeveralShippers = useHasSeveralShippers();
  const [id] = useState(() => uuid());
  const [isChangingTaxId, setIsChangingTaxId] = useState(false);

  const form: ApiForm<PackValues> = useApiForm<PackValues, unknown>({
    initial: { shipperId: '', from: null, to: null, includesSent: false, carrierTaxId: '' },
    check: values => {
      const taxIdProblem = asksTaxId && problemOfCarrierTaxId(values.carrierTaxId);
      return {
        ...findProblems(PackChoice, choiceOf(values)),
        ...(hasSeveralShippers && !values.shipperId && { shipperId: 'required' }),
        ...(taxIdProblem && { carrierTaxId: taxIdProblem }),
      };
    },
    send: values =>
      packsRepository.create.send({
        body: {
          ...choiceOf(values),
          id,
          language,
          carrierTaxId: asksTaxId ? values.carrierTaxId : undefined,
        },
      }),
    onDone: onClose,
    text: packsText,
  });
  const shipperField = useField({ form, name: 'shipperId' });
  const query = choiceOf(form.watch());
  const { data } = useLiveQuery(
    packsRepository.offer,
    { query },
    { enabled: v.is(PackChoice, query), restMs: OFFER_REST_MS },
  );
  const offer = data?.offer;
  const hasOcoren = usesOcoren(company.country);
  const needsTaxId = offer ? needsCarrierTaxId(company.country, offer) : false;
  // With nothing on offer it can still be changed, which offers again what the old one kept out.
  const showsTaxId = hasOcoren && (needsTaxId || offer?.count === 0);
  const asksTaxId = offer?.carrierTaxId ? showsTaxId && isChangingTaxId : needsTaxId;

  return (
    <FormDialog title={t('add')} submitLabel={t('make')} size={500} form={form} onClose={onClose}>
      {hasSeveralShippers && (
        <ShipperSelect label={label('shipper')} {...shipperField} value={query.shipperId} />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {(['from', 'to'] as const).map(end => (
          <TextField
            key={end}
            form={form}
            name={end}
            type="date"
            label={t(end)}
            value={query[end] ?? offer?.[end] ?? ''}
          />
        ))}
      </SimpleGrid>
      <CheckField form={form} name="includesSent" label={t('includeSent')} />
      {offer && <OfferSummary {...offer} />}
      {offer && hasOcoren && offer.withoutCnpjCount > 0 && (
        <Banner tone="unsent">
          {needsTaxId ? t('outOfOcoren', { count: offer.withoutCnpjCount }) : t('noOcoren')}
          <Text size="xs">
            {t('shipperCnpjHint')}{' '}
            <Anchor component={Link} to="/shippers" inherit c="inherit" underline="always">
              {t('enterCnpj')}
            </Anchor>
          </Text>
        </Banner>
      )}
      {asksTaxId && (
        <TextField
          form={form}
          name="carrierTaxId"
          label={t('carrierTaxId')}
          description={t('carrierTaxIdHint')}
          autoComplete="off"
        />
      )}
      {offer?.carrierTaxId && showsTaxId && !asksTaxId && account.role === 'admin' && (
        <Text size="xs" c="dimmed">
          {t('sentAs', { taxId: written.taxId(offer.carrierTaxId) })} ·{' '}
          <Anchor
            component="button"
            type="button"
            size="xs"
            onClick={() => setIsChangingTaxId(true)}
          >
            {t('change')}
          </Anchor>
        </Text>
      )}
    </FormDialog>
  );
};
