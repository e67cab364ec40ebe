/** Returns the sum of `weights` over the keys that are true in `evidence`. */
export function sumEvidence(weights, evidence) {
  return Object.keys(weights)
    .filter(key => evidence[key])
    .reduce((total, key) => total + weights[key], 0);
}

/** Returns the candidate with the highest `score`, the earliest on a tie, or null for none. */
export function selectBestCandidate(candidates) {
  return candidates.toSorted((left, right) => right.score - left.score)[0] ?? null;
}
