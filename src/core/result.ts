/** A value, or the code of what was wrong with the input. The interface translates the code. */
export type Result<Value, Fault extends string> = { ok: true; value: Value } | { ok: false; fault: Fault };

export function success<Value>(value: Value): { ok: true; value: Value } {
  return { ok: true, value };
}

export function failure<Fault extends string>(fault: Fault): { ok: false; fault: Fault } {
  return { ok: false, fault };
}
