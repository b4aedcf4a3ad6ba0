import * as z from 'zod/mini';

import type { Typed } from '@/lib/money/typedAmount';

/** A form field that holds text and yields what the parser makes of it. */
export function typedField<Value>(
  parse: (text: string) => Typed<Value>
): z.ZodMiniType<Value, string> {
  return z.pipe(
    z.string(),
    z.transform((input: string, context) => {
      const parsed = parse(input);
      if (parsed.ok) return parsed.value;
      context.issues.push({ code: 'custom', message: parsed.refusal, input });
      return z.NEVER;
    })
  );
}
