import type { SnapshotRequest } from '@services/mapService';

import { fetchSnapshot } from './snapshots';
import { createThumbnailLoader } from './thumbnails';

const mockFiles = new Map<string, Uint8Array>();
let mockIsDiskFull = false;
let mockUuidCount = 0;

jest.mock('expo-crypto', () => ({ randomUUID: () => `uuid${++mockUuidCount}` }));

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    name: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
      this.name = name;
    }
  }
  class File extends Entry {
    get exists() {
      return mockFiles.has(this.uri);
    }
    write(bytes: Uint8Array) {
      mockFiles.set(this.uri, mockIsDiskFull ? bytes.slice(0, 1) : bytes);
      if (mockIsDiskFull) throw new Error('ENOSPC');
    }
    delete() {
      mockFiles.delete(this.uri);
    }
    async move(destination: File) {
      mockFiles.set(destination.uri, mockFiles.get(this.uri)!);
      this.delete();
    }
  }
  class Directory extends Entry {
    create() {}
    list() {
      const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
      return uris.map((uri) => new File(this, uri.slice(this.uri.length + 1)));
    }
  }
  return { File, Directory, Paths: { cache: { uri: 'file:///cache' } } };
});

const TOKEN = 'pk.test';
const IMAGE_BYTES = new Uint8Array([137, 80, 78, 71]);
const REQUEST: SnapshotRequest = {
  styleId: 'outdoors',
  center: { lat: 45.9, lon: 6.87 },
  zoom: 11.25,
  logicalSize: 540,
};

const fetchMock = jest.fn();

function setResponseStatus(status: number): void {
  fetchMock.mockResolvedValue({
    status,
    ok: status === 200,
    arrayBuffer: async () => IMAGE_BYTES.buffer,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
  mockIsDiskFull = false;
  globalThis.fetch = fetchMock.mockReset();
  setResponseStatus(200);
});

afterEach(() => jest.useRealTimers());

describe('a snapshot', () => {
  test('is requested by centre and zoom at twice the logical size', async () => {
    await fetchSnapshot(REQUEST, TOKEN);
    expect(fetchMock.mock.calls[0][0]).toBe(
      'https://api.mapbox.com/styles/v1/mapbox/outdoors-v12/static/6.870000,45.900000,11.25/540x540@2x?access_token=pk.test',
    );
  });

  test('wraps a centre beyond the antimeridian', async () => {
    await fetchSnapshot({ ...REQUEST, center: { lat: -16.8, lon: 180.5 } }, TOKEN);
    expect(fetchMock.mock.calls[0][0]).toContain('/-179.500000,-16.800000,');
  });

  test('resolves to the cache file that holds the image', async () => {
    const result = await fetchSnapshot(REQUEST, TOKEN);
    const [uri, bytes] = [...mockFiles][0]!;
    expect(result).toEqual({ uri });
    expect(bytes).toEqual(IMAGE_BYTES);
  });

  test('gets a new file name for an identical request', async () => {
    expect(await fetchSnapshot(REQUEST, TOKEN)).not.toEqual(await fetchSnapshot(REQUEST, TOKEN));
  });

  test('removes all but the two snapshots before it', async () => {
    const results = [];
    for (let index = 0; index < 5; index++) {
      results.push(await fetchSnapshot(REQUEST, TOKEN));
      jest.advanceTimersByTime(1000);
    }
    expect([...mockFiles.keys()].map((uri) => ({ uri }))).toEqual(results.slice(2));
  });

  test('sends no request without a token', async () => {
    expect(await fetchSnapshot(REQUEST, null)).toEqual({ errorCode: 'noToken' });
    expect(fetchMock).not.toHaveBeenCalled();
  });

  test.each([
    [401, 'refused'],
    [403, 'refused'],
    [429, 'refused'],
    [503, 'unreachable'],
  ])('maps status %i to %s', async (status, errorCode) => {
    setResponseStatus(status);
    expect(await fetchSnapshot(REQUEST, TOKEN)).toEqual({ errorCode });
  });

  test('times out after 15 s, also while the body is read', async () => {
    fetchMock.mockImplementation(async (_url, { signal }) => ({
      status: 200,
      ok: true,
      arrayBuffer: () => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    }));
    const result = fetchSnapshot(REQUEST, TOKEN);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await result).toEqual({ errorCode: 'unreachable' });
  });
});

describe('a thumbnail', () => {
  const THUMBNAIL_URI = 'file:///cache/map-thumbnails/dark.png';

  test('is read from disk after a restart with no network', async () => {
    await createThumbnailLoader(TOKEN)('dark');
    fetchMock.mockRejectedValue(new Error('Network request failed'));
    expect(await createThumbnailLoader(TOKEN)('dark')).toBe(THUMBNAIL_URI);
  });

  test('is requested once for concurrent calls', async () => {
    const loadThumbnail = createThumbnailLoader(TOKEN);
    await Promise.all([loadThumbnail('dark'), loadThumbnail('dark')]);
    expect(fetchMock).toHaveBeenCalledTimes(1);
  });

  test('is requested again after a failure', async () => {
    const loadThumbnail = createThumbnailLoader(TOKEN);
    fetchMock.mockRejectedValueOnce(new Error('Network request failed'));
    expect(await loadThumbnail('dark')).toBeNull();
    expect(await loadThumbnail('dark')).toBe(THUMBNAIL_URI);
  });

  test('is not cached when its write is cut short', async () => {
    mockIsDiskFull = true;
    expect(await createThumbnailLoader(TOKEN)('dark')).toBeNull();
    expect(mockFiles.has(THUMBNAIL_URI)).toBe(false);
  });
});
