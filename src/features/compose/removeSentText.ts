/** Returns what was added before or after `sentBody` while it was being sent. Text with any other edit is kept whole. */
export function removeSentText(currentBody: string, sentBody: string): string {
  if (currentBody.startsWith(sentBody)) {
    return currentBody.slice(sentBody.length).trimStart();
  }
  return currentBody.endsWith(sentBody)
    ? currentBody.slice(0, -sentBody.length).trimEnd()
    : currentBody;
}
