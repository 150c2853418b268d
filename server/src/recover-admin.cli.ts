import { Email } from '@haulnote/contract/core/value.schema';
import { createAsker } from './commands/ask';
import { commandActor, withServices } from './commands/with-services';
import { runCommand, SetupError } from './core/setup-error';
import { transact } from './core/transaction';
import { assignPassword } from './modules/accounts/account.service';

await runCommand(async () => {
  const ask = createAsker('admin:recover', { email: 'The administrator’s e-mail address' });
  await withServices(async services => {
    const admins = await services.db
      .selectFrom('accounts')
      .select(['id', 'companyId', 'email'])
      .where(eb => eb.and({ role: 'admin', active: true }))
      .orderBy('email')
      .execute();
    if (admins.length === 0)
      throw new SetupError('There is no company yet. Run "npm run company:create".');

    const email = await ask.value('email', Email);
    const admin = admins.find(candidate => candidate.email === email);
    if (!admin)
      throw new SetupError(
        [
          `${email} is not an active administrator. These are:`,
          ...admins.map(known => known.email),
        ].join('\n  '),
      );

    const password = await ask.newPassword();
    await transact(services, commandActor(admin.companyId), tx =>
      assignPassword(tx, admin.id, password),
    );
    console.log(`${email} has a new password, and was signed out everywhere.`);
  });
});
