/**
 * Two entries are one customer when their tax ids match or, lacking one, their names do.
 * A filler such as "ISENTO" or "00000000000" is no tax id.
 */
export const customerIdentityOf = ({ name, taxId }: { name: string; taxId: string }): string =>
  /[1-9]/.test(taxId)
    ? taxId.replace(/[^0-9a-z]/gi, '').toUpperCase()
    : `name:${name.toLowerCase().replace(/\s+/g, ' ')}`;
