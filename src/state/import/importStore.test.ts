import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';
import { createImportHarness } from '@test/stores/importHarness';
import { createSingleTrackGpx } from '@test/tracks/trackFiles';

const WALK = createSingleTrackGpx('Walk');
const RIDE = createSingleTrackGpx('Ride', 3, 46);
const LONG_WALK = createSingleTrackGpx('Long walk', 3000);
const TRACK_URL = 'https://example.org/Lake%20loop.gpx';

describe('from the device', () => {
  test('gives each picked file its own result', async () => {
    const { importContents, getStages, getTrackNames } = createImportHarness();
    await importContents(WALK, '<html>', new Error('Denied'), new Uint8Array(21 * 1024 ** 2), RIDE);
    expect(getStages()).toMatchObject([
      { status: 'saved', isTruncated: false },
      { errorCode: 'webPage' },
      { errorCode: 'unreadable' },
      { errorCode: 'tooLarge' },
      { status: 'saved' },
    ]);
    expect(getTrackNames()).toEqual(['Walk', 'Ride']);
  });

  test('reports that a saved file was cut short', async () => {
    const { importContents, getStages } = createImportHarness();
    await importContents(WALK.slice(0, -10));
    expect(getStages()).toMatchObject([{ status: 'saved', isTruncated: true }]);
  });

  test("discards the system's copy of a file", async () => {
    const { services, imports } = createImportHarness();
    const file = { ...services.files.getSampleFile(), discard: jest.fn() };
    jest.spyOn(services.files, 'pickFiles').mockResolvedValue([file]);
    await imports.getState().importFromDevice();
    expect(file.discard).toHaveBeenCalledTimes(1);
  });

  test('shows a toast when the picker fails', async () => {
    const { services, imports, toasts } = createImportHarness();
    services.files.queuePickedFiles(new Error('No picker'));
    await imports.getState().importFromDevice();
    expect(toasts.getState().lastToast?.messageKey).toBe('pickerFailed');
  });

  test('reports increasing progress while reading', async () => {
    const { imports, importContents, getStages } = createImportHarness();
    const fractions: (number | null)[] = [];
    imports.subscribe(() => {
      const [stage] = getStages();
      if (stage?.status === 'running' && stage.step === 'reading') fractions.push(stage.progress);
    });
    await importContents(LONG_WALK);
    expect(fractions).toEqual([...new Set(fractions)].sort());
    expect(fractions.length).toBeGreaterThan(3);
  });
});

describe('from a URL', () => {
  test('names an unnamed track after the address', async () => {
    const { services, imports, library } = createImportHarness();
    services.network.setResponse(TRACK_URL, { body: createSingleTrackGpx('') });
    await imports.getState().importFromUrl(TRACK_URL);
    expect(library.getState().tracks).toMatchObject([{ name: 'Lake loop', sourceType: 'url' }]);
  });

  test('saves nothing from a web page', async () => {
    const { services, imports, getStages, getTrackNames } = createImportHarness();
    services.network.setResponse(TRACK_URL, { body: '<!DOCTYPE html><html></html>' });
    await imports.getState().importFromUrl(TRACK_URL);
    expect(getStages()).toEqual([{ status: 'failed', errorCode: 'webPage' }]);
    expect(getTrackNames()).toEqual([]);
  });

  test('fails as offline without a network', async () => {
    const { services, imports, getStages } = createImportHarness();
    services.network.setOnline(false);
    await imports.getState().importFromUrl(TRACK_URL);
    expect(getStages()).toEqual([{ status: 'failed', errorCode: 'offline' }]);
  });

  test('times out after 20 s', async () => {
    jest.useFakeTimers();
    const { services, imports, getStages } = createImportHarness();
    services.network.setResponse(TRACK_URL, 'stalled');
    void imports.getState().importFromUrl(TRACK_URL);
    await jest.advanceTimersByTimeAsync(19_999);
    expect(getStages()).toMatchObject([{ status: 'running' }]);
    await jest.advanceTimersByTimeAsync(1);
    expect(getStages()).toEqual([{ status: 'failed', errorCode: 'timeout' }]);
  });

  afterEach(() => jest.useRealTimers());
});

describe('duplicates', () => {
  test('saves one track from two copies picked together', async () => {
    const { importContents, getStages, library } = createImportHarness();
    await importContents(WALK, WALK);
    const trackIds = library.getState().tracks.map(({ id }) => id);
    expect(getStages()).toMatchObject([
      { trackIds },
      { status: 'duplicate', trackId: trackIds[0] },
    ]);
  });

  test('finds a duplicate before the library has loaded', async () => {
    const firstRun = createImportHarness();
    await firstRun.importContents(WALK);
    const secondRun = createImportHarness(firstRun.services.keyValueStore);
    await secondRun.importContents(WALK);
    expect(secondRun.getStages()).toMatchObject([{ status: 'duplicate' }]);
  });

  test('saves a duplicate once on a double tap', async () => {
    const { importContents, imports, getItemId, getTrackNames } = createImportHarness();
    await importContents(WALK, WALK);
    const { saveItem } = imports.getState();
    await Promise.all([saveItem(getItemId(1)), saveItem(getItemId(1))]);
    expect(getTrackNames()).toEqual(['Walk', 'Walk']);
  });

  test('starts one import on a double tap on the sample', async () => {
    const { imports } = createImportHarness();
    await Promise.all([imports.getState().importSample(), imports.getState().importSample()]);
    expect(imports.getState().items).toMatchObject([{ sourceType: 'sample' }]);
  });

  test('opens one picker on a double tap', async () => {
    const { importContents, getTrackNames } = createImportHarness();
    await Promise.all([importContents(WALK), importContents(RIDE)]);
    expect(getTrackNames()).toEqual(['Walk']);
  });
});

describe('failures and cancellation', () => {
  test('saves on a retry after a failed write', async () => {
    const { services, importContents, imports, getItemId, getStages } = createImportHarness();
    services.keyValueStore.setWritesFailing(true);
    await importContents(WALK);
    expect(getStages()).toEqual([{ status: 'failed', errorCode: 'saveFailed' }]);
    services.keyValueStore.setWritesFailing(false);
    await imports.getState().saveItem(getItemId());
    expect(getStages()).toMatchObject([{ status: 'saved' }]);
  });

  test('writes nothing when cancelled while reading', async () => {
    const { services, importContents, imports, waitForStage } = createImportHarness();
    const reading = waitForStage((stage) => stage.status === 'running' && stage.progress !== 0);
    await Promise.all([
      importContents(LONG_WALK),
      reading.then(imports.getState().dismissAllItems),
    ]);
    expect(services.keyValueStore.getEntries()).toEqual({});
  });

  test.each([1, 2])('keeps nothing when cancelled during write %d', async (writeCount) => {
    const keyValueStore = createFakeKeyValueStore({
      onChange() {
        if (keyValueStore.writes.length === writeCount) imports.getState().dismissAllItems();
      },
    });
    const { importContents, imports } = createImportHarness(keyValueStore);
    await importContents(WALK);
    expect(keyValueStore.getEntries()).toEqual({});
  });

  test('imports the next file after a cancelled download', async () => {
    const { services, imports, waitForStage, getTrackNames } = createImportHarness();
    services.network.setResponse(TRACK_URL, 'stalled');
    void imports.getState().importFromUrl(TRACK_URL);
    await waitForStage(({ status }) => status === 'running');
    imports.getState().dismissAllItems();
    await imports.getState().importSample();
    expect(getTrackNames()).toEqual(['Sample']);
  });
});
