export type Check = (value: unknown) => boolean;

export const isText: Check = (value) => typeof value === 'string';
export const isWhole: Check = (value) => Number.isSafeInteger(value) && (value as number) >= 0;
export const isPositiveWhole: Check = (value) => isWhole(value) && value !== 0;

export function isTextThat(holds: (text: string) => boolean): Check {
  return (value) => typeof value === 'string' && holds(value);
}

export function matches(pattern: RegExp): Check {
  return isTextThat((text) => pattern.test(text));
}

export const isInstant = isTextThat((text) => /^\d{4}-/.test(text) && new Date(text).toJSON() === text);

export function isOneOf(...allowed: unknown[]): Check {
  return (value) => allowed.includes(value);
}

export function either(...checks: Check[]): Check {
  return (value) => checks.some((check) => check(value));
}

export const optional = (check: Check): Check => either(isOneOf(undefined), check);
export const nullable = (check: Check): Check => either(isOneOf(null), check);

export function isListOf(check: Check): Check {
  return (value) => Array.isArray(value) && value.every((item) => check(item));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isRecordOf(check: Check): Check {
  return (value) => isObject(value) && Object.values(value).every((item) => check(item));
}

/** With a type given, it must name every one of its keys. */
export function isShaped<Shape>(checks: Record<keyof Shape, Check>): Check {
  const entries = Object.entries<Check>(checks);
  return (value) => isObject(value) && entries.every(([key, check]) => check(value[key]));
}

export function isJsonOf(check: Check): Check {
  return isTextThat((text) => {
    try {
      return check(JSON.parse(text));
    } catch {
      return false;
    }
  });
}
