import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createFakeNetworkService } from '@dev/fakes/fakeNetworkService';
import { createSingleTrackGpx, readOutcome } from '@test/tracks/trackFiles';

import { downloadFile } from './downloadFile';

const GPX = createSingleTrackGpx('Walk');

function writeEndlessly(response: ServerResponse): void {
  response.write(Buffer.alloc(1024 ** 2), (error) => {
    if (!error) writeEndlessly(response);
  });
}

const HANDLERS_BY_PATH: Record<string, (response: ServerResponse) => void> = {
  '/walk.gpx': (response) => response.end(GPX),
  '/redirect': (response) => response.writeHead(302, { location: '/walk.gpx' }).end(),
  '/missing': (response) => response.writeHead(404).end(GPX),
  '/page': (response) => response.end('<!DOCTYPE html><html><body>Sign in</body></html>'),
  '/stalled': (response) => response.write('<gpx>'),
  '/endless': writeEndlessly,
  '/huge': (response) => response.writeHead(200, { 'content-length': 21 * 1024 ** 2 }).write('<'),
  '/dropped': (response) => response.write(GPX, () => response.destroy()),
};

let responseClosed: Promise<unknown>;
const server = createServer((request, response) => {
  responseClosed = once(response, 'close');
  HANDLERS_BY_PATH[request.url!]!(response);
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function createOptions() {
  return {
    network: createFakeNetworkService({ fetch }),
    signal: new AbortController().signal,
    isOnline: () => true,
    onProgress: () => {},
  };
}

function downloadPath(path: string, options: Partial<Parameters<typeof downloadFile>[1]> = {}) {
  const { port } = server.address() as AddressInfo;
  return downloadFile(`http://127.0.0.1:${port}${path}`, { ...createOptions(), ...options });
}

test('follows a redirect', async () => {
  expect(await downloadPath('/redirect')).toEqual(new TextEncoder().encode(GPX));
});

test('reports progress against the declared length', async () => {
  const onProgress = jest.fn();
  await downloadPath('/walk.gpx', { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('fails with the status of a 404, whatever its body', async () => {
  expect(await downloadPath('/missing')).toMatchObject({
    errorCode: 'httpStatus',
    httpStatus: 404,
  });
});

test('returns HTML that the reader refuses as a web page', async () => {
  expect(await readOutcome((await downloadPath('/page')) as Uint8Array)).toBe('webPage');
});

test('times out on a stalled body', async () => {
  expect(await downloadPath('/stalled', { timeoutMs: 200 })).toMatchObject({
    errorCode: 'timeout',
  });
});

test('stops an endless body at the size limit and closes the connection', async () => {
  expect(await downloadPath('/endless')).toMatchObject({ errorCode: 'tooLarge' });
  await responseClosed;
});

test('refuses a declared length above the limit without waiting for the body', async () => {
  expect(await downloadPath('/huge')).toMatchObject({ errorCode: 'tooLarge' });
});

test('fails when the connection drops during the body', async () => {
  expect(await downloadPath('/dropped')).toMatchObject({ errorCode: 'unreachable' });
});

test('sends no request for a scheme other than http and https', async () => {
  const network = createFakeNetworkService();
  await downloadFile('file:///walk.gpx', { ...createOptions(), network });
  expect(network.requestedUrls).toEqual([]);
});
