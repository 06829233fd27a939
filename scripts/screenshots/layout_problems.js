/** Runs in the page. Describes each visible target under 44 points, and text that leaves the window. */
function findLayoutProblems() {
  const MIN_TARGET_SIZE = 43.5;
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const listVisible = selector =>
    [
      ...document.querySelectorAll(
        `#root :is(${selector}), [aria-modal] :is(${selector})`,
      ),
    ].filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const getName = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);
  const isInHorizontalScroller = element =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));

  const smallTargets = listVisible(ROLES.map(role => `[role=${role}]`).join())
    .filter(element => getComputedStyle(element).display !== 'inline')
    .map(element => [getName(element), element.getBoundingClientRect()])
    .filter(([, box]) => Math.min(box.width, box.height) < MIN_TARGET_SIZE)
    .map(
      ([name, {width, height}]) =>
        `"${name}" is ${Math.round(width)} x ${Math.round(height)}`,
    );
  const overflowingTexts = listVisible('[dir=auto]')
    .filter(
      element =>
        element.getBoundingClientRect().right > window.innerWidth + 1 &&
        !isInHorizontalScroller(element),
    )
    .map(element => `"${getName(element)}" leaves the window`);
  return [...new Set([...smallTargets, ...overflowingTexts])];
}

module.exports = {findLayoutProblems};
