import type { CompanyTransaction } from '../../core/transaction';

const deleteInvitation = ({ db, companyId }: CompanyTransaction, driverId: string) =>
  db.deleteFrom('invitations').where(eb => eb.and({ companyId, driverId }));

/** An accepted one goes too, since the phone that accepted it could use it again. */
export const voidInvitation = async (tx: CompanyTransaction, driverId: string): Promise<void> => {
  await deleteInvitation(tx, driverId).execute();
};

/** For when the number that it went to turns out not to be the driver's. */
export const voidSentInvitation = async (
  tx: CompanyTransaction,
  driverId: string,
): Promise<void> => {
  await deleteInvitation(tx, driverId).where('sentAt', 'is not', null).execute();
};
