import type { PackRequest, PackResult } from '@services/mapService';
import { createFakeOfflineManager } from '@test/device/fakeOfflineManager';

import { createMapService } from '../mapService';

let mockManager = createFakeOfflineManager();

jest.mock('@maplibre/maplibre-react-native', () => ({
  get OfflineManager() {
    return mockManager;
  },
  LogManager: { setLogLevel: jest.fn() },
  TransformRequestManager: { addUrlSearchParam: jest.fn() },
}));

const METADATA = { regionId: 'region-1', areaIndex: 2 };
const REQUEST: PackRequest = {
  ...METADATA,
  styleId: 'outdoors',
  area: { bounds: [6.8, 45.85, 6.98, 45.98], minZoom: 0, maxZoom: 16 },
};
const COMPLETE_STATUS = {
  state: 'complete',
  completedTileCount: 40,
  completedTileSize: 900,
  completedResourceSize: 1000,
} as const;
const COMPLETE_RESULT: PackResult = {
  outcome: 'complete',
  status: { isComplete: true, tileCount: 40, tileBytes: 900, styleBytes: 100 },
};

beforeEach(() => {
  jest.useFakeTimers();
  mockManager = createFakeOfflineManager();
});

afterEach(() => jest.useRealTimers());

async function startDownload(accessToken: string | null = 'pk.test') {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = createMapService(accessToken).downloadPack(REQUEST, onProgress, controller.signal);
  await jest.advanceTimersByTimeAsync(0);
  return { controller, onProgress, result, pack: mockManager.packs[0]! };
}

describe('a new pack', () => {
  test("uses the live map's style URL and starts at zoom 0", async () => {
    await startDownload();
    expect(mockManager.createPack.mock.calls[0]![0]).toEqual({
      mapStyle: 'mapbox://styles/mapbox/outdoors-v12',
      bounds: [6.8, 45.85, 6.98, 45.98],
      minZoom: 0,
      maxZoom: 16,
      metadata: METADATA,
    });
  });

  test('raises the tile limit first, to 50 regions of 20,000 tiles', async () => {
    await startDownload();
    expect(mockManager.calls).toEqual(['setTileCountLimit', 'createPack']);
    expect(mockManager.setTileCountLimit).toHaveBeenCalledWith(1_000_000);
  });

  test('reports progress events', async () => {
    const { pack, onProgress } = await startDownload();
    pack.emitProgress({ completedTileCount: 7 });
    expect(onProgress).toHaveBeenCalledWith(expect.objectContaining({ tileCount: 7 }));
  });

  test('completes by polling when the last event is dropped', async () => {
    const { pack, result } = await startDownload();
    Object.assign(pack.currentStatus, COMPLETE_STATUS);
    await jest.advanceTimersByTimeAsync(2000);
    expect(await result).toEqual(COMPLETE_RESULT);
  });

  test('fails when the native side no longer knows it', async () => {
    const { pack, result } = await startDownload();
    pack.status = async () => null;
    await jest.advanceTimersByTimeAsync(2000);
    expect(await result).toEqual({ outcome: 'failed', errorCode: 'packsMissing' });
  });

  test('is not created without a token', async () => {
    const { result } = await startDownload(null);
    expect(await result).toEqual({ outcome: 'failed', errorCode: 'unauthorized' });
    expect(mockManager.packs).toEqual([]);
  });
});

describe('an existing pack', () => {
  test('is paused before it is resumed', async () => {
    mockManager.addPack(METADATA, { state: 'active' });
    await startDownload();
    expect(mockManager.calls).toEqual(['setTileCountLimit', 'pause', 'addListener', 'resume']);
  });

  test('gets no listener when complete, since that would restart it on Android', async () => {
    mockManager.addPack(METADATA, COMPLETE_STATUS);
    const { result } = await startDownload();
    expect(await result).toEqual(COMPLETE_RESULT);
    expect(mockManager.calls).toEqual([]);
  });

  test('is created again when it completed with no tiles', async () => {
    mockManager.addPack(METADATA, { state: 'complete' });
    await startDownload();
    expect(mockManager.calls).toEqual(['deletePack', 'setTileCountLimit', 'createPack']);
  });

  test("of the region's other area is left alone", async () => {
    mockManager.addPack({ ...METADATA, areaIndex: 1 }, COMPLETE_STATUS);
    await startDownload();
    expect(mockManager.packs).toHaveLength(2);
  });
});

describe('an abort', () => {
  test('pauses the pack and leaves no listener or timer', async () => {
    const { controller, pack, result } = await startDownload();
    controller.abort();
    expect(await result).toEqual({ outcome: 'aborted' });
    expect(pack).toMatchObject({ currentStatus: { state: 'inactive' }, listeners: null });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('during the creation of the pack still pauses it', async () => {
    const controller = new AbortController();
    mockManager.createPack.mockImplementationOnce(async () => {
      controller.abort();
      return mockManager.addPack(METADATA, { state: 'active' });
    });
    await createMapService('pk.test').downloadPack(REQUEST, jest.fn(), controller.signal);
    expect(mockManager.packs[0]!.currentStatus.state).toBe('inactive');
  });
});

describe('native errors', () => {
  test.each([
    ['HTTP status code 401', 'unauthorized'],
    ['HTTP status code 403', 'unauthorized'],
    ['Error Domain=MLNErrorDomain Code=-1 "HTTP status code 401" UserInfo={}', 'unauthorized'],
    ['Mapbox tile limit exceeded 6000', 'tileLimit'],
    ['Tile limit exceeded', 'tileLimit'],
    ['HTTP status code 422', 'unknown'],
  ])('"%s" pauses the pack and fails with %s', async (message, errorCode) => {
    const { pack, result } = await startDownload();
    pack.emitError(message);
    expect(await result).toEqual({ outcome: 'failed', errorCode });
    expect(pack.currentStatus.state).toBe('inactive');
  });

  test.each([
    'The Internet connection appears to be offline.',
    'HTTP status code 500',
    'HTTP status code 503',
    'HTTP status code 429',
    'HTTP status code 404',
  ])('"%s" lets the download go on', async (message) => {
    const { pack, result } = await startDownload();
    pack.emitError(message);
    await jest.advanceTimersByTimeAsync(60_000);
    pack.emitProgress(COMPLETE_STATUS);
    expect(await result).toEqual(COMPLETE_RESULT);
  });

  test('a lost connection that sends no event leaves the pack active', async () => {
    const { pack } = await startDownload();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(pack.currentStatus.state).toBe('active');
  });

  test('tiles stored as empty after a 404 count towards completion', async () => {
    const { pack, result } = await startDownload();
    pack.emitProgress({ ...COMPLETE_STATUS, completedTileSize: 0 });
    expect((await result).outcome).toBe('complete');
  });

  test('a 404 that completes the pack with no tiles fails with noTiles', async () => {
    const { pack, result } = await startDownload();
    pack.emitError('HTTP status code 404');
    pack.emitProgress({ state: 'complete', percentage: 100 });
    expect(await result).toEqual({ outcome: 'failed', errorCode: 'noTiles' });
  });
});
