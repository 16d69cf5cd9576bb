import {classifyMessageInCloud} from '../../functions/src/classifier/classifyMessageInCloud';
import type {WordingModels} from '../../functions/src/classifier/wording/wordingModel';
import {MAX_TEXT_LENGTH} from '../../src/domain/api/limits';
import {classifyMessageLocally} from '../../src/domain/classifyMessageLocally';
import {mergeCloudVerdict} from '../../src/domain/mergeCloudVerdict';
import {maskCodes} from '../../src/domain/redaction/maskCodes';
import type {ClassificationInput, Verdict} from '../../src/domain/verdict';

/** Returns the verdict that the app stores after a cloud check. `models` defaults to the shipped ones. */
export function classifyWithCloudCheck(
  input: ClassificationInput,
  models?: WordingModels,
): Verdict {
  const localVerdict = classifyMessageLocally(input);
  if (input.text.length > MAX_TEXT_LENGTH) {
    return localVerdict;
  }
  const text = maskCodes(input.text, localVerdict.otpCode);
  const response = classifyMessageInCloud({...input, text}, models);
  return mergeCloudVerdict(localVerdict, response, input.text);
}
