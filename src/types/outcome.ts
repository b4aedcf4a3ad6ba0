/** An expected refusal is a named result. Only bugs throw. */
export type Outcome<Value, Refusal> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

export function done<Value>(value: Value): Outcome<Value, never> {
  return { ok: true, value };
}

export function refused<const Refusal>(refusal: Refusal): Outcome<never, Refusal> {
  return { ok: false, refusal };
}
