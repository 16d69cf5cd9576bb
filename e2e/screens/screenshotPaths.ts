import path from 'node:path';

/** The options of the panel's Display section for each captured display, keyed by field name. */
export const DISPLAYS = {
  '390': {},
  '320': {'Screen size': '320 × 640'},
  '390-large-text': {'Font size': '200%'},
  '320-large-text': {'Screen size': '320 × 640', 'Font size': '200%'},
} satisfies Record<string, Record<string, string>>;

export function getScreenshotDirectory(
  displayName: string,
  journeyName: string,
): string {
  return path.join('build/screenshots', displayName, journeyName);
}
