/** Android's `ViewConfiguration` touch slop. */
const TOUCH_SLOP_PIXELS = 8;

/** A browser fires `click` at the end of a mouse drag; Android fires no press after a swipe. */
export function suppressClickAfterDrag(): void {
  let origin = {x: 0, y: 0};

  function recordOrigin(event: PointerEvent): void {
    origin = {x: event.clientX, y: event.clientY};
  }

  function filterClick(event: MouseEvent): void {
    const isKeyboardClick = event.detail === 0;
    const distance = Math.hypot(
      event.clientX - origin.x,
      event.clientY - origin.y,
    );
    if (!isKeyboardClick && distance > TOUCH_SLOP_PIXELS) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', recordOrigin, {capture: true});
  window.addEventListener('click', filterClick, {capture: true});
}
