/**
 * Runs in the page. Scales font sizes and line heights as a phone's text size setting does.
 * react-native-web drops the two props that limit scaling, so they are read from React's tree.
 */
export function scaleText(fontScale) {
  function findMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return fontScale;
  }

  function scaleNewElements() {
    for (const element of document.querySelectorAll('body :is([dir], input, textarea)')) {
      element.style.textSizeAdjust ||= `${Math.min(fontScale, findMaxScale(element)) * 100}%`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
