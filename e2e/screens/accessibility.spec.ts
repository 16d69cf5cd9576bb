import {expect, type Locator} from '@playwright/test';
import axe from 'axe-core';
import {MIN_TOUCH_TARGET} from '../../src/shared/theme/tokens';
import {JOURNEYS} from './catalogue';
import {defineJourneyTest} from './defineJourneyTest';

const CONTEXT = {
  include: 'body',
  // react-native-web removes the role of a modal while another modal covers it.
  exclude: '[aria-modal]:not([role])',
};

const CONTROLS =
  'input, textarea, [role=button], [role=checkbox], [role=menuitem], [role=radio], [role=switch], [role=tab]';
/** A message's chip reaches its size through `hitSlop`, which react-native-web ignores. */
const CONTROLS_WITH_HIT_SLOP = '[aria-label$="Show details"]';

const OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  rules: {
    // Landmark regions structure a web page; an Android window has none.
    region: {enabled: false},
    // Android's ScrollView takes keyboard focus by itself; a scrolling `div` does not.
    'scrollable-region-focusable': {enabled: false},
  },
};

/** Runs axe in the app's frame only, so the preview's own controls are not checked. */
async function findViolations(root: Locator): Promise<string[]> {
  // A relaunch of the app discards the script.
  if (!(await root.evaluate(() => 'axe' in window))) {
    await root.evaluate((_, source) => window.eval(source), axe.source);
  }
  const {violations, passes} = await root.evaluate(
    async (element, {context, options}) => {
      // axe skips the contrast of text below any other element, even the empty toast layer.
      const emptyLayers = [...element.querySelectorAll('div')].filter(div => {
        const {pointerEvents, backgroundColor} = getComputedStyle(div);
        return (
          div.textContent === '' &&
          pointerEvents === 'none' &&
          backgroundColor === 'rgba(0, 0, 0, 0)'
        );
      });
      emptyLayers.forEach(({style}) =>
        style.setProperty('visibility', 'hidden'),
      );
      const results = await window.axe.run(context, options);
      emptyLayers.forEach(({style}) => style.removeProperty('visibility'));
      return {
        violations: results.violations,
        passes: results.passes.map(({id}) => id),
      };
    },
    {context: CONTEXT, options: OPTIONS},
  );
  expect.soft(passes, 'axe measured the contrast').toContain('color-contrast');
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Returns the label and the size of each control smaller than `MIN_TOUCH_TARGET`. */
function findSmallControls(root: Locator): Promise<string[]> {
  return root
    .locator(`:is(${CONTROLS}):not(${CONTROLS_WITH_HIT_SLOP}):visible`)
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            ({ariaLabel, offsetWidth, offsetHeight}) =>
              `${ariaLabel}: ${offsetWidth} × ${offsetHeight}`,
          ),
      MIN_TOUCH_TARGET,
    );
}

for (const journey of JOURNEYS) {
  defineJourneyTest(journey, {
    async inspectScene({app, name, colorScheme}) {
      const description = `${name}, ${colorScheme}`;
      expect.soft(await findViolations(app.root), description).toEqual([]);
      expect.soft(await findSmallControls(app.root), description).toEqual([]);
    },
  });
}
