import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Gives each test of the calling file a temporary directory, and returns a getter for a database path in it. */
export function setUpDatabasePath(): () => string {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'textward-'));
  });
  afterEach(() => rmSync(directory, {recursive: true}));
  return () => join(directory, 'textward.db');
}
