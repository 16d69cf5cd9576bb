import type {Locator} from '@playwright/test';

const STABLE_FRAME_COUNT = 6;

/** Waits until the fonts have loaded, the transitions have ended and `root` has stopped changing. Spinners keep running. */
export async function waitUntilStable(root: Locator): Promise<void> {
  await root.evaluate(async (element, stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => {
      frameCount = 0;
    });
    observer.observe(element, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document
        .getAnimations()
        .some(
          ({playState, effect}) =>
            playState === 'running' &&
            effect?.getTiming().iterations !== Infinity,
        );
      const isLoadingFonts = document.fonts.status === 'loading';
      frameCount = isAnimating || isLoadingFonts ? 0 : frameCount + 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
