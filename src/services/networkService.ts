import type { Unsubscribe } from './subscription';

export interface NetworkService {
  /** Reports the current state, then every change. It is the system's hint and sends no request. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Sends a GET request without cookies, follows redirects and streams the body. */
  fetchUrl(url: string, signal: AbortSignal): Promise<Response>;
}
