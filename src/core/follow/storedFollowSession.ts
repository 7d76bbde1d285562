import { z } from 'zod';

import { FOLLOW_PHASES, type FollowSession } from './followSession';

/** The part of a session that outlives the process. It holds no coordinates. */
export const storedFollowSessionSchema = z.object({
  trackId: z.string(),
  isReversed: z.boolean(),
  followPhase: z.enum(FOLLOW_PHASES),
  startedAt: z.number(),
  arrivedAt: z.number().nullable(),
  lastFixAt: z.number().nullable(),
  progressM: z.number(),
  progressHypotheses: z.array(
    z.object({ distanceM: z.number(), velocityMps: z.number(), cost: z.number() }),
  ),
  coveredM: z.number(),
  backtrackM: z.number(),
  nearestApproachM: z.number().nullable(),
  deviationM: z.number().nullable(),
  offTrack: z.boolean(),
  offSince: z.number().nullable(),
  offTrackFixCount: z.number(),
  lastAlertAt: z.number().nullable(),
  mutedAtDeviationM: z.number().nullable(),
  shouldOfferReverse: z.boolean(),
  isReverseOfferDismissed: z.boolean(),
});

export type StoredFollowSession = z.infer<typeof storedFollowSessionSchema>;

const KEYS_STORED_ON_CHANGE = [
  'trackId',
  'isReversed',
  'followPhase',
  'startedAt',
  'offTrack',
  'offTrackFixCount',
  'lastAlertAt',
  'mutedAtDeviationM',
  'shouldOfferReverse',
  'isReverseOfferDismissed',
] as const;

const PROGRESS_STEP_M = 100;
/** Around a turnaround or a hairpin, a progress that is 100 m old selects the wrong leg. */
const HAIRPIN_PROGRESS_STEP_M = 25;
const MAX_HAIRPIN_LENGTH_M = 150;
const APPROACH_STEP_M = 50;

export function toStoredFollowSession(session: FollowSession): StoredFollowSession {
  const { lastFix, guidance, ...stored } = session;
  return stored;
}

export function restoreFollowSession(stored: StoredFollowSession): FollowSession {
  return { ...stored, lastFix: null, guidance: null };
}

/** Returns true when `session` differs from the last written `stored` enough to be written. */
export function shouldStoreFollowSession(
  stored: StoredFollowSession | null,
  session: FollowSession,
): boolean {
  return (
    stored === null ||
    KEYS_STORED_ON_CHANGE.some((key) => stored[key] !== session[key]) ||
    hasProgressChanged(stored, session) ||
    getApproachStep(stored) !== getApproachStep(session)
  );
}

function hasProgressChanged(stored: StoredFollowSession, session: FollowSession): boolean {
  if (stored.progressHypotheses.length === 0) return session.progressHypotheses.length > 0;
  const stepM = isAtHairpin(session) ? HAIRPIN_PROGRESS_STEP_M : PROGRESS_STEP_M;
  return Math.abs(session.progressM - stored.progressM) >= stepM;
}

function isAtHairpin({ progressM, progressHypotheses }: FollowSession): boolean {
  return progressHypotheses
    .slice(1)
    .some(({ distanceM }) => Math.abs(distanceM - progressM) <= MAX_HAIRPIN_LENGTH_M);
}

function getApproachStep({ nearestApproachM }: StoredFollowSession): number | null {
  return nearestApproachM === null ? null : Math.ceil(nearestApproachM / APPROACH_STEP_M);
}
