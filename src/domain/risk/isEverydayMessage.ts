import type {MessageWording} from './messageAnalysis';

/** Whether the wording is that of a person, or of a small business's routine notice. */
export function isEverydayMessage({phrases}: MessageWording): boolean {
  return phrases.some(
    ({group}) => group === 'routineTopic' || group === 'personalTone',
  );
}
