/** Prints the detection rates for a file labelled with codes, or with scam, promo and legit. */
import {z} from 'zod';
import {readInputFile, runCommand} from './commandLine';
import {InputError, parseJsonLines} from './jsonLines';
import {otpRowSchema, scamRowSchema} from './labelledRows';
import {measureCodes} from './measureCodes';
import {measureWarnings} from './measureWarnings';
import {formatMeasures} from './rates';

void runCommand(([filePath]) => {
  if (filePath === undefined) {
    throw new InputError('Usage: npm run evaluate -- FILE');
  }
  const content = readInputFile(filePath);
  const [firstRow] = parseJsonLines(content, z.looseObject({}), filePath);
  if (!firstRow) {
    throw new InputError(`${filePath}: the file has no rows`);
  }
  const measures =
    'expectedCode' in firstRow
      ? measureCodes(parseJsonLines(content, otpRowSchema, filePath))
      : measureWarnings(parseJsonLines(content, scamRowSchema, filePath));
  console.log(formatMeasures(measures));
});
