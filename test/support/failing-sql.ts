/** Makes the nth statement fail, counted across every connection that `wrap` is given. */
export function failingAt(step = Infinity) {
  const failure = {
    hasStruck: false,
    /** Counts again from here. */
    at(next) {
      step = next;
      failure.hasStruck = false;
    },
    /** One step. Other things that can fail, such as files, can call it too. */
    strike() {
      if (--step !== 0) return;
      failure.hasStruck = true;
      throw new Error('Injected failure');
    },
    wrap: (sql) => ({
      async execute(statement, parameters) {
        failure.strike();
        return sql.execute(statement, parameters);
      },
      close: () => sql.close(),
    }),
  };
  return failure;
}
