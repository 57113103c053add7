/** Typed text once read: its value, or the problem to show at its field. */
export type Parsed<Value, Problem extends string> =
  { ok: true; value: Value } | { ok: false; problem: Problem };

export function accept<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function refuse<Problem extends string>(problem: Problem): { ok: false; problem: Problem } {
  return { ok: false, problem };
}
