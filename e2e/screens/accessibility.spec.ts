import {expect, type Locator} from '@playwright/test';
import axe from 'axe-core';
import {JOURNEYS} from './catalogue';
import {defineJourneyTest} from './defineJourneyTest';

const CONTEXT = {
  include: 'body',
  // react-native-web removes the role of a modal while another modal covers it.
  exclude: '[aria-modal]:not([role])',
};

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
  return root.evaluate(
    async (_, {context, options}) => {
      const {violations} = await window.axe.run(context, options);
      return violations.flatMap(({id, nodes}) =>
        nodes.map(
          ({html, failureSummary}) => `${id}: ${html} ${failureSummary}`,
        ),
      );
    },
    {context: CONTEXT, options: OPTIONS},
  );
}

for (const journey of JOURNEYS) {
  defineJourneyTest(journey, {
    async inspectScene({app, name, colorScheme}) {
      expect
        .soft(await findViolations(app.root), `${name}, ${colorScheme}`)
        .toEqual([]);
    },
  });
}
