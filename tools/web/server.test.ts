import type { AddressInfo } from 'node:net';
import { expect, test } from 'vitest';
import { chosenPort, serve } from './server';

test('the app is served on loopback alone, and a busy port is a clear error', async () => {
  const first = await serve(__dirname, 0);
  const { address, port } = first.address() as AddressInfo;
  expect(address).toBe('127.0.0.1');
  await expect(serve(__dirname, port)).rejects.toThrow(`Port ${port} is in use`);
  first.close();
});

test('the port is fixed unless PORT names another', () => {
  expect([chosenPort(''), chosenPort('9000')]).toEqual([8347, 9000]);
  expect(() => chosenPort('http')).toThrow('PORT must be a number');
});
