import {NitroSQLite} from 'react-native-nitro-sqlite';
import {DATABASE_NAME} from '../../src/native/device/deviceSqlDriver';

/** A Metro reload keeps the native connection open, which makes the next `open` throw. */
export function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch (error) {
    const isAlreadyClosed = error instanceof Error && error.message.includes('is not open');
    if (!isAlreadyClosed) {
      throw error;
    }
  }
}
