const MIN_TARGET_PT = 48;

const CONTROL_SELECTOR = '#root :is(button, input, textarea, [tabindex="0"], [role="slider"])';

/** Describes each visible control that has no role, has no label or is too small to touch. */
export function findControlFaults(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements, minTargetPt) => {
    const isReachable = element =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    return elements.filter(isReachable).flatMap(element => {
      const label = element.ariaLabel ?? element.textContent;
      const { offsetWidth: width, offsetHeight: height } = element;
      return [
        element.tagName === 'DIV' && !element.role && `"${label}" has no role`,
        !label && `${element.outerHTML.slice(0, 80)} has no label`,
        Math.min(width, height) < minTargetPt && `"${label}" is ${width} by ${height} pt`,
      ].filter(Boolean);
    });
  }, MIN_TARGET_PT);
}
