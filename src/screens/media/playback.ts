let currentClaim: { pause: () => void } | null = null;

/**
 * Pauses whichever player holds the claim, so that one plays at a time. The next claim calls
 * `pause`. Call the returned function when the player stops or unmounts.
 */
export function claimPlayback(pause: () => void): () => void {
  const claim = { pause };
  const previousClaim = currentClaim;
  currentClaim = claim;
  previousClaim?.pause();
  return () => {
    if (currentClaim === claim) currentClaim = null;
  };
}
