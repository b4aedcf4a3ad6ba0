/** Format 1 had pages of this size, and no page ever had a gap. */
const OLD_PAGE_SIZE = 32;

type Fields = Record<string, unknown>;

/** Anything but an object gives no fields, and so fails today's schemas by itself. */
const fieldsOf = (value: unknown): Fields =>
  typeof value === 'object' && value !== null ? (value as Fields) : {};

function mapped(items: unknown, change: (item: Fields) => Fields): Fields {
  const named = Object.entries(fieldsOf(items));
  return Object.fromEntries(named.map(([name, item]) => [name, change(fieldsOf(item))]));
}

const withKind = (entry: Fields): Fields => ({
  kind: 'trade' in entry ? 'trade' : 'capHit',
  ...entry,
});

function upgradedRoot({ strays, ...root }: Fields): Fields {
  const book = fieldsOf(root.book);
  const recent = mapped(root.recent, withKind);
  const pagedEntries = Number(fieldsOf(book.counts).entries) - Object.keys(recent).length;
  const times = Object.values(recent).map((entry) =>
    Date.parse(String(fieldsOf(fieldsOf(entry).trade).createdAt))
  );
  const latestTradeMs = Math.max(0, ...[Number(root.olderUntilMs), ...times].filter(Boolean));
  return {
    ...root,
    // Its pages stay under the keys that they have.
    book: { ...book, generation: fieldsOf(book.portfolio).resetCount, latestTradeMs },
    recent,
    pageCount: pagedEntries / OLD_PAGE_SIZE,
    orphanKeys: Array.isArray(strays) && strays.length > 0 ? strays : null,
  };
}

/**
 * A value of format 1 in the shape of format 2. Values are converted as they are read, so the
 * upgrade has no step of its own for a kill to cut short.
 */
export function fromFormatOne(json: unknown): unknown {
  const old = fieldsOf(json);
  if (old.erasing) return { ...old, orphanKeys: old.strays };
  if (old.book) return upgradedRoot(old);
  if (old.entries) return { ...old, entries: mapped(old.entries, withKind) };
  return {
    items: mapped(old.items, ({ withdrawn, ...item }) => ({ ...item, priceMissing: withdrawn })),
  };
}
