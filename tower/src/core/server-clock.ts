let serverLeadMs = 0;

/** Every reply is dated by the server, to the second. */
export const setServerClock = ({ headers }: Response): void => {
  const date = headers.get('date');
  if (date) serverLeadMs = Date.parse(date) - Date.now();
};

/** The time by the server's clock, since an operator's computer may be hours off. */
export const serverNow = (): number => Date.now() + serverLeadMs;
