/**
 * Makes equal texts in parsed rows one string, in place. A stored stop repeats nearly all of what its
 * source said, and much of its neighbours, and an import may hold 50,000 of them.
 */
export const createTextSharer = (): ((row: object) => void) => {
  const texts = new Map<string, string>();
  const shareTexts = (holder: object): void => {
    const values = holder as Record<string, unknown>;
    for (const key in values) {
      const value = values[key];
      if (typeof value === 'object' && value) shareTexts(value);
      if (typeof value !== 'string') continue;
      const known = texts.get(value);
      if (known) values[key] = known;
      else texts.set(value, value);
    }
  };
  return shareTexts;
};
