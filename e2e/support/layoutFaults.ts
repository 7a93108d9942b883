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

/** Lists the controls that overlap a toast or another control. */
export function findCoveredControls(controlSelector) {
  const scope = document.querySelector('[role=dialog]') ?? document;
  // These lie under other controls by design.
  const exemptSelector = '[aria-hidden=true], [data-testid=backdrop], [data-testid=map]';
  const elements = [...scope.querySelectorAll(`${controlSelector}, [data-testid=toast]`)].filter(
    element => !element.closest(exemptSelector),
  );

  function hasOverlap(pair) {
    const boxes = pair.map(element => element.getBoundingClientRect());
    // The inset ignores a shared edge.
    const left = Math.max(...boxes.map(box => box.left)) + 1;
    const right = Math.min(...boxes.map(box => box.right)) - 1;
    const top = Math.max(...boxes.map(box => box.top)) + 1;
    const bottom = Math.min(...boxes.map(box => box.bottom)) - 1;
    if (left >= right || top >= bottom) {
      return false;
    }
    // Hit testing leaves out the part of a control that a scroll view clips.
    return [top, (top + bottom) / 2, bottom].some(y => {
      const hitElements = document.elementsFromPoint((left + right) / 2, y);
      return pair.every(element => hitElements.includes(element));
    });
  }

  return elements
    .flatMap((first, index) => elements.slice(index + 1).map(second => [first, second]))
    .filter(([first, second]) => !first.contains(second) && hasOverlap([first, second]))
    .map(pair => pair.map(element => element.ariaLabel ?? element.textContent).join(' overlaps '));
}
