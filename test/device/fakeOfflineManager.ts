import type {
  OfflinePackCreateOptions,
  OfflinePackError,
  OfflinePackStatus,
} from '@maplibre/maplibre-react-native';

interface PackListeners {
  onProgress(pack: FakeNativePack, status: OfflinePackStatus): void;
  onError(pack: FakeNativePack, error: OfflinePackError): void;
}

interface FakeNativePack {
  id: string;
  metadata: Record<string, unknown>;
  currentStatus: OfflinePackStatus;
  listeners: PackListeners | null;
  status(): Promise<OfflinePackStatus | null>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  emitProgress(changes: Partial<OfflinePackStatus>): void;
  emitError(message: string): void;
}

/** Stands in for MapLibre's `OfflineManager`. `calls` lists the calls that change something. */
export function createFakeOfflineManager() {
  const calls: string[] = [];
  const packs: FakeNativePack[] = [];
  let packCount = 0;

  function getPack(id: string): FakeNativePack {
    const pack = packs.find((candidate) => candidate.id === id);
    if (!pack) throw new Error(`OfflinePack ${id} not found`);
    return pack;
  }

  function addPack(metadata: Record<string, unknown>, status: Partial<OfflinePackStatus> = {}) {
    const id = `pack-${++packCount}`;
    const pack: FakeNativePack = {
      id,
      metadata,
      currentStatus: {
        id,
        state: 'inactive',
        percentage: 0,
        completedResourceCount: 0,
        completedResourceSize: 0,
        completedTileCount: 0,
        completedTileSize: 0,
        requiredResourceCount: 1,
        ...status,
      },
      listeners: null,
      status: async () => pack.currentStatus,
      async pause() {
        calls.push('pause');
        if (pack.currentStatus.state === 'active') pack.currentStatus.state = 'inactive';
      },
      async resume() {
        calls.push('resume');
        if (pack.currentStatus.state === 'inactive') pack.currentStatus.state = 'active';
      },
      emitProgress(changes) {
        pack.currentStatus = { ...pack.currentStatus, ...changes };
        pack.listeners?.onProgress(pack, pack.currentStatus);
      },
      emitError: (message) => pack.listeners?.onError(pack, { id, message }),
    };
    packs.push(pack);
    return pack;
  }

  return {
    calls,
    packs,
    addPack,
    getPacks: async () => [...packs],
    createPack: jest.fn(
      async (
        options: OfflinePackCreateOptions,
        onProgress: PackListeners['onProgress'],
        onError: PackListeners['onError'],
      ) => {
        calls.push('createPack');
        const pack = addPack(options.metadata ?? {}, { state: 'active' });
        pack.listeners = { onProgress, onError };
        return pack;
      },
    ),
    async addListener(
      id: string,
      onProgress: PackListeners['onProgress'],
      onError: PackListeners['onError'],
    ) {
      calls.push('addListener');
      getPack(id).listeners = { onProgress, onError };
    },
    removeListener(id: string) {
      getPack(id).listeners = null;
    },
    async deletePack(id: string) {
      calls.push('deletePack');
      packs.splice(packs.indexOf(getPack(id)), 1);
    },
    clearAmbientCache: async () => void calls.push('clearAmbientCache'),
    setTileCountLimit: jest.fn((_limit: number) => void calls.push('setTileCountLimit')),
  };
}
