import type { FollowSession } from '@core/follow/followSession';
import {
  restoreFollowSession,
  shouldStoreFollowSession,
  toStoredFollowSession,
  type StoredFollowSession,
} from '@core/follow/storedFollowSession';
import { createFollowRepository } from '@data/followRepository';

import type { AlertDelivery } from './alertDelivery';
import type { FollowContext } from './followContext';
import type { PositionPublisher } from './positionPublisher';

export type SessionHolder = ReturnType<typeof createSessionHolder>;

function isAlerting(session: FollowSession | null): boolean {
  return session !== null && session.offTrack && session.mutedAtDeviationM === null;
}

/** Holds the session, and keeps the screens, the notification and the storage in step with it. */
export function createSessionHolder(
  { keyValueStore, toasts }: FollowContext,
  { alertDelivery, publisher }: { alertDelivery: AlertDelivery; publisher: PositionPublisher },
) {
  const repository = createFollowRepository(keyValueStore);
  let session: FollowSession | null = null;
  /** What the storage is known to hold. */
  let storedSession: StoredFollowSession | null = null;
  let hasWriteFailed = false;

  async function storeSession(newSession: FollowSession): Promise<void> {
    if (!shouldStoreFollowSession(storedSession, newSession)) return;
    const record = toStoredFollowSession(newSession);
    try {
      await repository.writeFollow(record);
      storedSession = record;
      hasWriteFailed = false;
    } catch {
      // Each later fix retries the write, so only the first failure is shown.
      if (!hasWriteFailed) showWriteFailure();
      hasWriteFailed = true;
    }
  }

  function showWriteFailure(): void {
    toasts.getState().showToast({ kind: 'error', messageKey: 'writeFailed' });
  }

  /** Reads the stored follow and takes its session if it is valid. Rejects when the read fails. */
  async function restoreSession() {
    const record = await repository.readFollow();
    if (record.status === 'valid') {
      storedSession = record.value;
      await setSession(restoreFollowSession(record.value));
    }
    return record;
  }

  async function setSession(newSession: FollowSession): Promise<void> {
    const hasAlertEnded = isAlerting(session) && !isAlerting(newSession);
    session = newSession;
    publisher.setSession(session);
    await Promise.all([hasAlertEnded && alertDelivery.dismissAlert(), storeSession(newSession)]);
  }

  async function updateSession(update: (current: FollowSession) => FollowSession): Promise<void> {
    if (session !== null) await setSession(update(session));
  }

  async function clearSession(): Promise<void> {
    session = null;
    storedSession = null;
    hasWriteFailed = false;
    publisher.setSession(null);
    await Promise.all([
      alertDelivery.dismissAlert(),
      repository.removeFollow().catch(showWriteFailure),
    ]);
  }

  return { getSession: () => session, restoreSession, setSession, updateSession, clearSession };
}
