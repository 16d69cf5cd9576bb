/** Reads JSON Lines `{text, sender}` on standard input and prints one verdict per line. */
import {text as readText} from 'node:stream/consumers';
import {classifyMessageLocally} from '../../src/domain/classifyMessageLocally';
import {classifyWithCloudCheck} from './classifyWithCloudCheck';
import {runCommand} from './commandLine';
import {InputError, parseJsonLines} from './jsonLines';
import {messageSchema, toClassificationInput} from './labelledRows';

const CLASSIFIERS = new Map([
  ['local', classifyMessageLocally],
  ['cloud', classifyWithCloudCheck],
]);

void runCommand(async ([mode = '']) => {
  const classifyMessage = CLASSIFIERS.get(mode);
  if (!classifyMessage) {
    throw new InputError('Usage: npm run -s classify -- local|cloud < FILE');
  }
  const messages = parseJsonLines(
    await readText(process.stdin),
    messageSchema,
    'standard input',
  );
  for (const message of messages) {
    const {category, otpCode, otpPurpose, riskScore, reasons} = classifyMessage(
      toClassificationInput(message),
    );
    console.log(
      JSON.stringify({category, otpCode, otpPurpose, riskScore, reasons}),
    );
  }
});
