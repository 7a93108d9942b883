const MAX_CLICK_DISTANCE = 10;

/** A mouse drag ends with a click, but a finger's drag does not end with a tap. */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };

  function handlePointerDown({ x, y }: PointerEvent): void {
    start = { x, y };
  }

  function handleClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (isFromPointer && Math.hypot(event.x - start.x, event.y - start.y) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
