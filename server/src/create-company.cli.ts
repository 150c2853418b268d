import { randomUUID } from 'node:crypto';
import { OperatorFields } from '@haulnote/contract/accounts/account.schema';
import { CompanyFields } from '@haulnote/contract/company/company.schema';
import { pickLanguage } from '@haulnote/presentation/text/translate';
import * as v from 'valibot';
import { createAsker, type Asker } from './commands/ask';
import { commandActor, withServices } from './commands/with-services';
import { runCommand } from './core/setup-error';
import { transact } from './core/transaction';
import { addOperator } from './modules/accounts/operator.service';
import { loadTimeZones } from './modules/company/time-zones.query';
import { insertCompany } from './modules/company/create-company.service';

const FLAGS = {
  name: 'Company name',
  country: 'Country, in two letters such as BR',
  currency: 'Currency, in three letters such as BRL',
  'time-zone': 'Time zone, such as America/Sao_Paulo',
  language: 'Language of messages and documents: en, pt or es',
  'expense-limit': 'Amount above which an expense is flagged, such as 500.00',
  'driving-rules': 'Driving-time rules: brazil, eu, us or none',
  'admin-name': 'Administrator’s name',
  'admin-email': 'Administrator’s e-mail address',
};

const RULES_BY_CURRENCY: Record<string, string> = { BRL: 'brazil', EUR: 'eu', USD: 'us' };

const askCompany = async (
  ask: Asker<keyof typeof FLAGS>,
  timeZones: string[],
): Promise<CompanyFields> => {
  const fields = CompanyFields.entries;
  const name = await ask.value('name', fields.name);
  const country = await ask.value('country', fields.country);
  const currency = await ask.value('currency', fields.currency);
  const likelyLanguage = pickLanguage([new Intl.Locale(`und-${country}`).maximize().language]);
  const localZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    name,
    country,
    currency,
    // A server's clock is often set to UTC, which says nothing about where the company is.
    timeZone: await ask.value(
      'time-zone',
      v.picklist(timeZones, 'unknown'),
      localZone === 'UTC' ? undefined : localZone,
    ),
    language: await ask.value('language', fields.language, likelyLanguage),
    expenseLimit: await ask.value('expense-limit', fields.expenseLimit, '500'),
    drivingRules: await ask.value(
      'driving-rules',
      fields.drivingRules,
      RULES_BY_CURRENCY[currency] ?? 'none',
    ),
  };
};

await runCommand(async () => {
  const ask = createAsker('company:create', FLAGS);
  await withServices(async services => {
    const company = await askCompany(ask, await loadTimeZones(services.db));
    const admin = {
      name: await ask.value('admin-name', OperatorFields.entries.name),
      email: await ask.value('admin-email', OperatorFields.entries.email),
      password: await ask.newPassword(),
    };
    const id = randomUUID();
    await transact(services, commandActor(id), async tx => {
      await insertCompany(tx.db, { id, ...company });
      tx.record({
        type: 'company.created',
        subjectId: id,
        subjectLabel: company.name,
        after: company,
      });
      await addOperator(tx, { ...admin, role: 'admin' });
    });
    console.log(
      `Created ${company.name} (${company.currency}, ${company.timeZone}, language ${company.language}, driving rules ${company.drivingRules}).`,
    );
    console.log(`Run "npm run server", open its address and sign in as ${admin.email}.`);
  });
});
