/** Two entries are one customer when their tax ids match or, lacking one, their names do. */
export const customerIdentityOf = ({ name, taxId }: { name: string; taxId: string }): string =>
  taxId.replace(/[^0-9a-z]/gi, '').toUpperCase() ||
  `name:${name.toLowerCase().replace(/\s+/g, ' ')}`;
