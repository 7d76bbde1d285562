import type { FollowSession } from './followSession';

const OFFER_BACKTRACK_M = 200;
const WITHDRAWAL_BACKTRACK_M = 100;

/** `advanceM` is the last movement along the track; it is negative when backwards. */
export function updateReverseOffer(session: FollowSession, advanceM: number): FollowSession {
  const backtrackM = Math.min(Math.max(session.backtrackM - advanceM, 0), OFFER_BACKTRACK_M);
  if (backtrackM <= WITHDRAWAL_BACKTRACK_M) {
    return { ...session, backtrackM, shouldOfferReverse: false, isReverseOfferDismissed: false };
  }
  const isNewOffer = backtrackM === OFFER_BACKTRACK_M && !session.isReverseOfferDismissed;
  return { ...session, backtrackM, shouldOfferReverse: session.shouldOfferReverse || isNewOffer };
}
