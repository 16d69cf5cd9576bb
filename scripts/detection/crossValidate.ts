/** Prints the rates of a training file, with each source scored by models trained without it. */
import {runCommand} from './commandLine';
import {InputError} from './jsonLines';
import {measureWarnings} from './measureWarnings';
import {formatMeasures} from './rates';
import {readTrainingRows} from './readTrainingRows';
import {trainWordingModels} from './trainWordingModels';

void runCommand(([filePath]) => {
  if (filePath === undefined) {
    throw new InputError(
      'Usage: npx tsx scripts/detection/crossValidate.ts FILE',
    );
  }
  const rows = readTrainingRows(filePath);
  const modelsBySource = new Map(
    [...new Set(rows.map(row => row.source))].map(source => [
      source,
      trainWordingModels(rows.filter(row => row.source !== source)),
    ]),
  );
  console.log(
    formatMeasures(
      measureWarnings(rows, row => modelsBySource.get(row.source)),
    ),
  );
});
