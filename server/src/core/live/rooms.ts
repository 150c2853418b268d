export const ROOMS = {
  tower: (companyId: string): string => `tower:${companyId}`,
  drivers: (companyId: string): string => `drivers:${companyId}`,
  account: (accountId: string): string => `account:${accountId}`,
  session: (sessionId: string): string => `session:${sessionId}`,
};
