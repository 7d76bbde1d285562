import { createFollowSession, reverseFollowSession } from '@core/follow/followSession';
import type { TrackSummary } from '@core/track/track';

import type { CurrentFollow, FollowContext } from './followContext';
import type { SessionHolder } from './sessionHolder';

/** Starts, restores, redirects and ends the follow. The caller runs these one at a time. */
export function createFollowLifecycle(
  { runtime, settings, library, toasts }: FollowContext,
  sessions: SessionHolder,
) {
  /** The followed track, from the moment it is known, even if it then fails to open. */
  let trackId: string | null = null;

  function setFollow(follow: CurrentFollow): void {
    runtime.setState({ follow });
  }

  async function failOnRejection(job: Promise<void>): Promise<void> {
    try {
      await job;
    } catch {
      setFollow({ status: 'failed', trackId });
    }
  }

  async function stopFollow(): Promise<void> {
    trackId = null;
    setFollow({ status: 'idle' });
    await sessions.clearSession();
  }

  async function openTrack(summary: TrackSummary, isReversed: boolean): Promise<void> {
    const track = await library.getState().openTrack({ ...summary, isReversed });
    const session = sessions.getSession();
    // The track and its session change in the same tick, so that no render mixes two directions.
    setFollow({ status: 'active', trackId: summary.id, summary, track });
    if (session !== null && session.isReversed !== isReversed) {
      await sessions.setSession(reverseFollowSession(session, track, Date.now()));
    }
  }

  /** Opens the track of the current session, or of a new one when there is none. */
  async function loadFollow(followedTrackId: string): Promise<void> {
    trackId = followedTrackId;
    setFollow({ status: 'loading', trackId });
    const summary = await library.getState().loadTrackSummary(trackId);
    if (summary === null) return stopFollow();
    const session =
      sessions.getSession() ?? createFollowSession(summary.id, summary.isReversed, Date.now());
    await sessions.setSession(session);
    await openTrack(summary, session.isReversed);
  }

  async function restoreFollow(): Promise<void> {
    const record = await sessions.restoreSession();
    if (record.status === 'valid') {
      await loadFollow(record.value.trackId);
    } else if (record.status === 'absent') {
      setFollow({ status: 'idle' });
    } else if (runtime.getState().isAppActive) {
      toasts.getState().showToast({ kind: 'error', messageKey: 'followUnreadable' });
      await stopFollow();
    } else {
      // Nobody would see the toast. Left as failed, the follow ends in "Alerts interrupted".
      setFollow({ status: 'failed', trackId: null });
    }
  }

  async function resumeFollow(): Promise<void> {
    const { status } = runtime.getState().follow;
    if (status === 'idle' || status === 'active') return;
    await settings.getState().loadSettings();
    await failOnRejection(trackId === null ? restoreFollow() : loadFollow(trackId));
  }

  async function startFollow(newTrackId: string): Promise<void> {
    const hasArrived = sessions.getSession()?.followPhase === 'arrived';
    if (newTrackId === trackId && !hasArrived) return resumeFollow();
    setFollow({ status: 'loading', trackId: newTrackId });
    await settings.getState().loadSettings();
    if (trackId !== null) await sessions.clearSession();
    await failOnRejection(loadFollow(newTrackId));
  }

  async function setDirection(expectedTrackId: string, isReversed: boolean): Promise<void> {
    const { follow } = runtime.getState();
    if (follow.status !== 'active' || follow.trackId !== expectedTrackId) return;
    if (follow.track.isReversed === isReversed) return;
    await failOnRejection(openTrack(follow.summary, isReversed));
  }

  /** Applies the deletion, name, profile or direction that the library now has for the track. */
  async function applyLibraryTrack(followedTrackId: string): Promise<void> {
    const summary = await library.getState().loadTrackSummary(followedTrackId);
    if (summary === null) return stopFollow();
    const { follow } = runtime.getState();
    if (follow.status !== 'active' || summary === follow.summary) return;
    // Reverse on the map leaves the library's direction alone, so only a change to it applies.
    const isReversed =
      summary.isReversed === follow.summary.isReversed
        ? follow.track.isReversed
        : summary.isReversed;
    if (isReversed === follow.track.isReversed && summary.profile === follow.track.profile) {
      setFollow({ ...follow, summary });
    } else {
      await openTrack(summary, isReversed);
    }
  }

  async function syncWithLibrary(): Promise<void> {
    if (trackId !== null) await failOnRejection(applyLibraryTrack(trackId));
  }

  return { resumeFollow, startFollow, stopFollow, setDirection, syncWithLibrary };
}
