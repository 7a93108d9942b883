// These functions run in the page, so they use nothing from this module's scope.

export const CONTROL_SELECTOR =
  '[role=button], [role=link], [role=checkbox], [role=radio], [role=switch], input, textarea';

/** Lists the controls under 44 points, and the controls and text that cross the screen's sides. */
export function findSizeFaults(controlSelector) {
  const faults = [];
  for (const element of document.querySelectorAll(`${controlSelector}, [dir=auto]`)) {
    const { left, right, width, height } = element.getBoundingClientRect();
    const label = element.ariaLabel ?? element.textContent;
    const scrollsSideways = element.closest('[data-testid=map], [data-testid=filter-bar]');
    if (!element.checkVisibility()) {
      continue;
    }
    if (element.matches(controlSelector) && Math.round(Math.min(width, height)) < 44) {
      faults.push(`${label} is ${width} x ${height}`);
    }
    if (!scrollsSideways && (left < 0 || right > window.innerWidth)) {
      faults.push(`${label} spans x = ${left} to ${right}`);
    }
  }
  return faults;
}

/**
 * Lists the controls that a toast or another control covers. Hit testing leaves out the parts of a
 * control that a scroll view clips.
 */
export function findCoveredControls(controlSelector) {
  const GRID_STEP = 8;
  const scope = document.querySelector('[role=dialog]') ?? document.body;
  // These lie under other controls by design.
  const exemptSelector = '[aria-hidden=true], [data-testid=backdrop], [data-testid=map]';
  const getLabel = element => element.ariaLabel ?? element.textContent;

  const faults = new Set();
  for (let y = GRID_STEP / 2; y < window.innerHeight; y += GRID_STEP) {
    for (let x = GRID_STEP / 2; x < window.innerWidth; x += GRID_STEP) {
      const [topElement, ...lowerElements] = document.elementsFromPoint(x, y).filter(element => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        return (
          element.matches(`${controlSelector}, [data-testid=toast]`) &&
          scope.contains(element) &&
          !element.closest(exemptSelector) &&
          // Adjacent controls share their edge.
          Math.min(x - left, right - x, y - top, bottom - y) > 1
        );
      });
      lowerElements
        .filter(element => !element.contains(topElement))
        .forEach(element => faults.add(`${getLabel(topElement)} covers ${getLabel(element)}`));
    }
  }
  return [...faults];
}
