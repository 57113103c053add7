import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import sirv from 'sirv';
import { NAMED_BY_CONTENT, SECURITY_POLICY } from './hosting';

const HOST = '127.0.0.1';
/** A browser keeps the diary under the address, so another port would show an empty one. */
const DEFAULT_PORT = 8347;

export const addressOf = (port: number): string => `http://${HOST}:${port}`;

export function chosenPort(setting: string | undefined = process.env.PORT): number {
  if (!setting) return DEFAULT_PORT;
  const port = Number(setting);
  if (Number.isInteger(port) && port >= 1 && port <= 65_535) return port;
  throw new Error(`PORT must be a number from 1 to 65535, not "${setting}".`);
}

function setHeaders(response: ServerResponse, path: string): void {
  response.setHeader(
    'Cache-Control',
    NAMED_BY_CONTENT.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
  );
  response.setHeader('X-Content-Type-Options', 'nosniff');
  // Workers take their policy from this header and not from the page.
  response.setHeader('Content-Security-Policy', `${SECURITY_POLICY}; frame-ancestors 'none'`);
}

/** Serves a web build to this computer alone. */
export async function serve(folder: string, port: number): Promise<Server> {
  // `dev` looks files up on each request, so a new build is served without a restart.
  const files = sirv(folder, {
    dev: true,
    etag: true,
    gzip: true,
    single: true,
    ignores: [NAMED_BY_CONTENT.source],
    setHeaders,
  });
  const server = createServer(files).listen(port, HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. If the app is running already, open ${addressOf(port)}\n` +
        'Otherwise stop the other program, or set PORT. Each port has a diary of its own.',
    );
  }
  return server;
}

/** The whole of a command that serves the app: says where, or says why not and fails. */
export async function serveCommand(folder: string, prepare?: () => Promise<void>): Promise<void> {
  try {
    const port = chosenPort();
    await prepare?.();
    await serve(folder, port);
    console.log(`Food Cost Tracker is at ${addressOf(port)} (Ctrl+C stops it)`);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
