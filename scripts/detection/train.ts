/** Rebuilds the weights of the wording models from a labelled file and the model-written messages. */
import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {runCommand} from './commandLine';
import {InputError} from './jsonLines';
import {readTrainingRows} from './readTrainingRows';
import {trainWordingModels} from './trainWordingModels';

const WEIGHTS_PATH = path.resolve(
  __dirname,
  '../../functions/src/classifier/wording/weights.json',
);
const MAX_WEIGHTS_BYTES = 2_000_000;

void runCommand(([filePath]) => {
  if (filePath === undefined) {
    throw new InputError('Usage: npm run train -- FILE');
  }
  const rows = readTrainingRows(filePath);
  const {general, stranger} = trainWordingModels(rows);
  const content = `${JSON.stringify({general: Object.fromEntries(general), stranger: Object.fromEntries(stranger)}, null, 2)}\n`;
  const byteCount = Buffer.byteLength(content);
  if (byteCount > MAX_WEIGHTS_BYTES) {
    throw new InputError(
      `The weights take ${byteCount} bytes, over the limit of ${MAX_WEIGHTS_BYTES}: raise MIN_WEIGHT.`,
    );
  }
  writeFileSync(WEIGHTS_PATH, content);
  console.log(
    `Trained on ${rows.length} messages: ${general.size + stranger.size} weights, ${byteCount} bytes.`,
  );
});
