import type { NetworkService } from '@services/networkService';

import { createListenerSet } from './listenerSet';

/** A reply with `status` (200 by default), or `'stalled'` for a server that never replies. */
type CannedResponse = { status?: number; body: string | Uint8Array } | 'stalled';

interface FakeNetworkServiceOptions {
  /** Serves URLs that have no canned response. Without it, they are unreachable. */
  fetch?: (url: string, init: { signal: AbortSignal; credentials: 'omit' }) => Promise<Response>;
}

export interface FakeNetworkService extends NetworkService {
  readonly requestedUrls: string[];
  /** While offline, `fetchUrl` rejects. */
  setOnline(isOnline: boolean): void;
  setResponse(url: string, response: CannedResponse): void;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

export function createFakeNetworkService({
  fetch,
}: FakeNetworkServiceOptions = {}): FakeNetworkService {
  const requestedUrls: string[] = [];
  const responsesByUrl = new Map<string, CannedResponse>();
  const listeners = createListenerSet<boolean>();
  let isOnline = true;

  return {
    requestedUrls,
    subscribeToConnectivity(listener) {
      listener(isOnline);
      return listeners.add(listener);
    },
    async fetchUrl(url, signal) {
      requestedUrls.push(url);
      if (!isOnline) throw new Error(`Cannot fetch url=${url} while offline.`);
      const response = responsesByUrl.get(url);
      if (response === 'stalled') return rejectOnAbort(signal);
      if (response) {
        const { body, status } = response;
        return new Response(typeof body === 'string' ? body : body.slice(), { status });
      }
      if (fetch) return fetch(url, { signal, credentials: 'omit' });
      throw new Error(`No response is set for url=${url}.`);
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.emit(isOnline);
    },
    setResponse(url, response) {
      responsesByUrl.set(url, response);
    },
  };
}
