type Methods<Api> = Record<keyof Api, (...args: never[]) => unknown>;

interface Call {
  readonly id: number;
  readonly method: string;
  readonly args: unknown[];
}

type Answer = { id: number; value: unknown } | { id: number; error: string };

export interface WorkerCalls<Api extends Methods<Api>> {
  call<Name extends keyof Api & string>(
    method: Name,
    ...args: Parameters<Api[Name]>
  ): Promise<Awaited<ReturnType<Api[Name]>>>;
  /** Ends the worker. Calls that are still open, and all later ones, fail with this reason. */
  stop(reason: string): void;
}

/** The page's side. Calls need not wait for one another: the worker answers them in order. */
export function callsTo<Api extends Methods<Api>>(worker: Worker): WorkerCalls<Api> {
  const waiting = new Map<number, (answer: Answer) => void>();
  let lastId = 0;
  let stoppedBecause: string | null = null;

  function stop(reason: string): void {
    stoppedBecause = reason;
    worker.terminate();
    waiting.forEach((settle, id) => settle({ id, error: reason }));
  }

  worker.onmessage = ({ data }: MessageEvent<Answer>) => waiting.get(data.id)?.(data);
  // A script that fails to load gives an event with no message.
  worker.onerror = (event) => stop(event.message || 'The database worker did not load.');

  return {
    call: (method, ...args) =>
      new Promise((resolve, reject) => {
        if (stoppedBecause !== null) throw new Error(stoppedBecause);
        const id = ++lastId;
        worker.postMessage({ id, method, args } satisfies Call);
        waiting.set(id, (answer) => {
          waiting.delete(id);
          if ('error' in answer) reject(new Error(answer.error));
          else resolve(answer.value as never);
        });
      }),
    stop,
  };
}

/** The worker's side. Runs one call at a time, in the order they were sent. */
export function answerCalls<Api extends Methods<Api>>(api: Api): void {
  let previous: Promise<void> = Promise.resolve();
  self.onmessage = ({ data: { id, method, args } }: MessageEvent<Call>) => {
    previous = previous.then(async () => {
      try {
        self.postMessage({ id, value: await api[method as keyof Api](...(args as never[])) });
      } catch (error) {
        self.postMessage({ id, error: String(error).replace(/^Error: /, '') });
      }
    });
  };
}
