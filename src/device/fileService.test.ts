import * as DocumentPicker from 'expo-document-picker';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingFile } from '@services/fileService';

import { createFileService } from './fileService';
import { createSourceFile } from './sourceFile';

const mockCalls: string[] = [];
const mockSizesByUri = new Map<string, number>();

jest.mock('expo-file-system', () => {
  class MockEntry {
    uri: string;
    exists = true;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get size() {
      return mockSizesByUri.get(this.uri) ?? 0;
    }
    create = () => mockCalls.push(`create ${this.uri}`);
    delete = () => mockCalls.push(`delete ${this.uri}`);
    write = (text: string, options: object) =>
      mockCalls.push(`write ${text} ${JSON.stringify(options)}`);
    copy = (copy: { uri: string }, options: object) =>
      mockCalls.push(`copy ${this.uri} ${copy.uri} ${JSON.stringify(options)}`);
    bytes = () => mockCalls.push(`read ${this.uri}`) && Uint8Array.of(60);
  }
  const paths = { cache: { uri: 'cache' }, availableDiskSpace: 123 };
  return { File: MockEntry, Directory: MockEntry, Paths: paths };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///sample' }) }) },
}));
jest.mock('../../assets/data/sample-hike.gpx', () => 1);

const URI = 'content://chat/item/12';
const OUTGOING_FILE: OutgoingFile = {
  name: 'Walk.gpx',
  mimeType: 'application/gpx+xml',
  encoding: 'utf8',
  chunks: ['a', 'b'],
};

beforeEach(() => {
  jest.clearAllMocks();
  mockCalls.length = 0;
  mockSizesByUri.clear();
});

describe('picking', () => {
  const getDocumentAsync = jest.mocked(DocumentPicker.getDocumentAsync);

  test('picks several files of any type without copying them', async () => {
    const assets = [{ uri: URI, name: 'walk.gpx', lastModified: 0 }];
    getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    expect(await createFileService().pickFiles()).toMatchObject([{ name: 'walk.gpx' }]);
    expect(getDocumentAsync).toHaveBeenCalledWith({
      type: '*/*',
      multiple: true,
      copyToCacheDirectory: false,
    });
  });

  test('returns no files when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFileService().pickFiles()).toEqual([]);
  });
});

describe('reading', () => {
  test('reads a cache copy and then deletes it', async () => {
    expect(await createSourceFile(URI, null).readBytes(10)).toEqual(Uint8Array.of(60));
    expect(mockCalls).toEqual([
      `copy ${URI} cache/import.tmp {"overwrite":true}`,
      'read cache/import.tmp',
      'delete cache/import.tmp',
    ]);
  });

  test('does not copy a file whose reported size is too large', async () => {
    mockSizesByUri.set(URI, 11);
    expect(await createSourceFile(URI, null).readBytes(10)).toBe('tooLarge');
    expect(mockCalls).toEqual([]);
  });

  test('does not read a file that proves too large once copied', async () => {
    mockSizesByUri.set('cache/import.tmp', 11);
    expect(await createSourceFile(URI, null).readBytes(10)).toBe('tooLarge');
    expect(mockCalls.slice(1)).toEqual(['delete cache/import.tmp']);
  });

  test('reads the sample from the local file of its asset', async () => {
    await createFileService().getSampleFile().readBytes(10);
    expect(mockCalls[0]).toContain('copy file:///sample');
  });

  test.each(['file:///app/Documents/Inbox/a.gpx', 'file:///app/tmp/org.senda-Inbox/a.gpx'])(
    'discards %s on iOS only',
    (uri) => {
      createSourceFile(uri, null).discard?.();
      expect(mockCalls).toEqual(Platform.OS === 'ios' ? [`delete ${uri}`] : []);
    },
  );

  test("never deletes the user's own file", () => {
    createSourceFile('file:///drive/Trips/a.gpx', null).discard?.();
    expect(mockCalls).toEqual([]);
  });
});

describe('sharing', () => {
  test('replaces the previous outgoing file and appends each chunk', async () => {
    await createFileService().shareFile(OUTGOING_FILE);
    expect(mockCalls).toEqual([
      'delete cache/outgoing',
      'create cache/outgoing',
      'create cache/outgoing/Walk.gpx',
      'write a {"encoding":"utf8","append":true}',
      'write b {"encoding":"utf8","append":true}',
    ]);
  });

  test('opens one share sheet on a double tap', async () => {
    const { shareFile } = createFileService();
    await Promise.all([shareFile(OUTGOING_FILE), shareFile(OUTGOING_FILE)]);
    expect(jest.mocked(Sharing.shareAsync).mock.calls).toEqual([
      ['cache/outgoing/Walk.gpx', { mimeType: 'application/gpx+xml', UTI: 'com.topografix.gpx' }],
    ]);
  });

  test('shares again after a failure', async () => {
    const { shareFile } = createFileService();
    jest.mocked(Sharing.shareAsync).mockRejectedValueOnce(new Error('No activity'));
    await expect(shareFile(OUTGOING_FILE)).rejects.toThrow('No activity');
    await expect(shareFile(OUTGOING_FILE)).resolves.toBeUndefined();
  });
});

test('reports the free disk space', () => {
  expect(createFileService().getFreeByteCount()).toBe(123);
});
