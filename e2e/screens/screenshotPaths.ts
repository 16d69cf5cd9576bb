import path from 'node:path';

/** The field and the option of the panel that select each captured display. */
export const DISPLAYS = {
  '390': ['Screen size', '390 × 844'],
  '320': ['Screen size', '320 × 640'],
  'large-text': ['Font size', '200%'],
} as const;

export function getScreenshotDirectory(
  displayName: string,
  journeyName: string,
): string {
  return path.join('build/screenshots', displayName, journeyName);
}
