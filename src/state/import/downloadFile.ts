import { MAX_FILE_BYTE_COUNT } from '@core/parsing/parseDocument';
import { trackUrlSchema } from '@core/parsing/trackUrl';
import type { NetworkService } from '@services/networkService';

import type { ImportFailure } from './importItem';

interface DownloadOptions {
  network: NetworkService;
  signal: AbortSignal;
  isOnline(): boolean;
  /** Receives a fraction, or null when the server gives no length. */
  onProgress(fraction: number | null): void;
  timeoutMs?: number;
}

const DOWNLOAD_TIMEOUT_MS = 20_000;
const TOO_LARGE: ImportFailure = { status: 'failed', errorCode: 'tooLarge' };

function concatenateChunks(chunks: Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readBody(
  response: Response,
  onProgress: DownloadOptions['onProgress'],
): Promise<Uint8Array | ImportFailure> {
  if (!response.ok) {
    return { status: 'failed', errorCode: 'httpStatus', httpStatus: response.status };
  }
  // The header may be absent, wrong or the compressed length, so the bytes are counted too.
  const declaredByteCount = Number(response.headers.get('content-length'));
  if (declaredByteCount > MAX_FILE_BYTE_COUNT) return TOO_LARGE;
  if (!response.body) return new Uint8Array();

  const reader = response.body.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let read = await reader.read(); !read.done; read = await reader.read()) {
    byteCount += read.value.length;
    if (byteCount > MAX_FILE_BYTE_COUNT) return TOO_LARGE;
    chunks.push(read.value);
    onProgress(byteCount <= declaredByteCount ? byteCount / declaredByteCount : null);
  }
  return concatenateChunks(chunks, byteCount);
}

/** Resolves to the body of `url` or to the cause of the failure. The timeout covers the body. */
export async function downloadFile(
  url: string,
  { network, signal, isOnline, onProgress, timeoutMs = DOWNLOAD_TIMEOUT_MS }: DownloadOptions,
): Promise<Uint8Array | ImportFailure> {
  const request = new AbortController();
  const abortRequest = () => request.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener('abort', abortRequest);
  try {
    // The phone's fetch also reads `file:` URLs, so the scheme is checked here too.
    const response = await network.fetchUrl(trackUrlSchema.parse(url), request.signal);
    return await readBody(response, onProgress);
  } catch {
    // The system's connectivity is only a hint: it explains a failure and prevents no request.
    if (!isOnline()) return { status: 'failed', errorCode: 'offline' };
    return { status: 'failed', errorCode: request.signal.aborted ? 'timeout' : 'unreachable' };
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
    // Closes the connection when the body was left unread.
    abortRequest();
  }
}
