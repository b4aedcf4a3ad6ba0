import * as z from 'zod/mini';

const byName = z.optional(z.record(z.string(), z.looseObject({})));
const formatOneSchema = z.looseObject({
  formatVersion: z.literal(1),
  recent: byName,
  entries: byName,
  items: byName,
});

type Fields = Record<string, unknown>;

const mapped = (
  items: Record<string, Fields> | undefined,
  change: (item: Fields) => Fields
): Fields | undefined =>
  items && Object.fromEntries(Object.entries(items).map(([name, item]) => [name, change(item)]));

const withKind = (entry: Fields): Fields => ({
  ...entry,
  kind: 'trade' in entry ? 'trade' : 'capHit',
});

/** A stored value of format 1 in today's shape. Anything else comes back as it is. */
export function upgraded(json: unknown): unknown {
  const old = formatOneSchema.safeParse(json).data;
  if (!old) return json;
  return {
    ...old,
    orphanKeys: old.strays,
    recent: mapped(old.recent, withKind),
    entries: mapped(old.entries, withKind),
    items: mapped(old.items, (item) => ({ ...item, priceMissing: item.withdrawn })),
  };
}
