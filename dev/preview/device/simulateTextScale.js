import {Dimensions} from 'react-native';

const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/**
 * Returns the `maxFontSizeMultiplier` that applies to `element`. react-native-web drops that prop
 * and `allowFontScaling`, so they are read from the React tree.
 */
function getMaximumScale(element) {
  const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function inheritsFontSize(element) {
  return (
    element.tagName === 'SPAN' &&
    getComputedStyle(element).fontSize === getComputedStyle(element.parentElement).fontSize
  );
}

function scaleText(element, textScale) {
  const scale = Math.min(textScale, getMaximumScale(element));
  const {fontSize, lineHeight} = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
}

/** Enlarges text as the system's text size setting does, and reports it as `fontScale`. */
export function simulateTextScale(textScale) {
  const visitedElements = new WeakSet();

  function reportFontScale() {
    Dimensions.get('window').fontScale = textScale;
  }

  function scaleNewText() {
    const newElements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
      element => !visitedElements.has(element),
    );
    // Children come first, so each is measured before its parent grows.
    const unscaledElements = newElements
      .filter(element => !(visitedElements.has(element.parentElement) && inheritsFontSize(element)))
      .reverse();
    newElements.forEach(element => visitedElements.add(element));
    unscaledElements.forEach(element => scaleText(element, textScale));
  }

  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
  new MutationObserver(scaleNewText).observe(document.body, {childList: true, subtree: true});
}
