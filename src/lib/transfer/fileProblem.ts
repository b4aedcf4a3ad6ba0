/** Why a file cannot be imported, in words for the user. It ends the check at the first one. */
export class FileProblem extends Error {}

export function demand(holds: unknown, message: () => string): asserts holds {
  if (!holds) throw new FileProblem(message());
}

/** "Trade 12 (trade-11)". The id is the file's own text, so only a plain one is repeated. */
export function recordName(kind: string, index: number, record: unknown): string {
  const { id, symbol } = Object(record) as Record<string, unknown>;
  const tags = [id, symbol].filter((tag) => typeof tag === 'string' && /^[\w $-]{1,24}$/.test(tag));
  return `${kind} ${index + 1}${tags.length > 0 ? ` (${tags.join(', ')})` : ''}`;
}
