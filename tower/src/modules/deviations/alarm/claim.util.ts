const MOST_REMEMBERED = 200;

// Other tabs see a write to storage a moment late, so the lock is held until they do.
const STORAGE_SPREADS_MS = 1000;

/** Gives those of the items that no tab of this browser has claimed before under this name. */
export const claimOnce = async <Item extends { id: string }>(
  name: string,
  items: readonly Item[],
): Promise<Item[]> => {
  const claim = (): Item[] => {
    const claimed = localStorage.getItem(name)?.split(' ') ?? [];
    const fresh = items.filter(({ id }) => !claimed.includes(id));
    const all = [...claimed, ...fresh.map(({ id }) => id)];
    if (fresh.length > 0) localStorage.setItem(name, all.slice(-MOST_REMEMBERED).join(' '));
    return fresh;
  };
  // A page that is not served securely has no locks.
  if (!isSecureContext) return claim();
  return new Promise(resolve => {
    navigator.locks.request(name, async () => {
      const fresh = claim();
      resolve(fresh);
      if (fresh.length > 0) await new Promise(done => setTimeout(done, STORAGE_SPREADS_MS));
    });
  });
};
