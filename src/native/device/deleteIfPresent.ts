import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** `unlink` is recursive, and rejects when `absolutePath` does not exist. */
export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}
