const MIN_SPACE_PROBABILITY = 0.15;
const MAJORITY_PROBABILITY = 0.5;

/**
 * The model often ranks "no character" just above a space, which joins words. This gives those
 * steps of the output `tensor` to the space, in place. Class 0 is "no character" and the last is
 * the space. A line with an at sign is left alone, because a false space would cut its email.
 */
export function promoteSpaces({data: probabilities, dims: [, stepCount, classCount]}, atSignClass) {
  const stepOffsets = Array.from({length: stepCount}, (_value, step) => step * classCount);
  if (stepOffsets.some(offset => probabilities[offset + atSignClass] > MAJORITY_PROBABILITY))
    return;

  for (const blankIndex of stepOffsets) {
    const spaceIndex = blankIndex + classCount - 1;
    const gapProbability = probabilities[blankIndex] + probabilities[spaceIndex];
    if (
      gapProbability > MAJORITY_PROBABILITY &&
      probabilities[spaceIndex] >= MIN_SPACE_PROBABILITY
    ) {
      probabilities[spaceIndex] = gapProbability;
      probabilities[blankIndex] = 0;
    }
  }
}
