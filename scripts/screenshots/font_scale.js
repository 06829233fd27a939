// react-native-web has no system text size, so a capture simulates one.

const BUNDLE_URL = /\.bundle\b|\/_expo\/.*\.js$/;

/** Runs in the page. Scales each text's font size and line height as a phone does. */
function scaleTextElements(fontScale) {
  const SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';
  const scaledElements = new WeakSet();

  function getMultiplier(element) {
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const {allowFontScaling, maxFontSizeMultiplier} =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return Math.min(maxFontSizeMultiplier, fontScale);
      }
    }
    return fiberKey ? fontScale : 1;
  }

  function scaleElement(element) {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const parent = element.parentElement;
    const isInherited =
      scaledElements.has(parent) &&
      getComputedStyle(parent).fontSize === fontSize;
    scaledElements.add(element);
    if (!isInherited) {
      const multiplier = getMultiplier(element);
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
  }

  const scaleNewElements = () =>
    [...document.querySelectorAll(SELECTOR)]
      .filter(element => !scaledElements.has(element))
      .forEach(scaleElement);
  scaleNewElements();
  new MutationObserver(scaleNewElements).observe(document.body, {
    childList: true,
    subtree: true,
  });
}

/** Makes useWindowDimensions report `fontScale` from the next load on. */
function overrideFontScale(page, fontScale) {
  return page.route(BUNDLE_URL, async route => {
    const response = await route.fetch({timeout: 0});
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replace(/fontScale: ?1\b/g, `fontScale:${fontScale}`),
    });
  });
}

module.exports = {overrideFontScale, scaleTextElements};
