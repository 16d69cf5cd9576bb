import {readdirSync} from 'node:fs';
import path from 'node:path';
import {readInputFile} from './commandLine';
import {correctLabel} from './correctLabel';
import {InputError, parseJsonLines} from './jsonLines';
import {scamRowSchema, type ScamRow} from './labelledRows';

const MODEL_WRITTEN_DIRECTORY = path.join(__dirname, 'messages');

/** Returns the rows of `filePath`, then the model-written messages with their file name as `source`. */
export function readTrainingRows(filePath: string): ScamRow[] {
  const rows = readRows(filePath).map(correctLabel);
  if (!rows.some(({label}) => label === 'scam')) {
    throw new InputError(`${filePath}: no row has the label "scam"`);
  }
  const modelWrittenRows = readdirSync(MODEL_WRITTEN_DIRECTORY)
    .filter(fileName => fileName.endsWith('.jsonl'))
    .sort()
    .flatMap(fileName =>
      readRows(path.join(MODEL_WRITTEN_DIRECTORY, fileName)).map(row => ({
        ...row,
        source: fileName,
      })),
    );
  return [...rows, ...modelWrittenRows];
}

function readRows(filePath: string): ScamRow[] {
  return parseJsonLines(readInputFile(filePath), scamRowSchema, filePath);
}
