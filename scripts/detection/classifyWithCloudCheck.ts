import {classifyMessageInCloud} from '../../functions/src/classifier/classifyMessageInCloud';
import type {WordingModels} from '../../functions/src/classifier/wording/wordingModel';
import {classifyMessageLocally} from '../../src/domain/classifyMessageLocally';
import {mergeCloudVerdict} from '../../src/domain/mergeCloudVerdict';
import type {ClassificationInput, Verdict} from '../../src/domain/verdict';
import {getUploadedText} from './getUploadedText';

/** Returns the verdict that the app stores after a cloud check. `models` defaults to the shipped ones. */
export function classifyWithCloudCheck(
  input: ClassificationInput,
  models?: WordingModels,
): Verdict {
  const localVerdict = classifyMessageLocally(input);
  const text = getUploadedText(input.text, localVerdict.otpCode);
  const response = classifyMessageInCloud({...input, text}, models);
  return mergeCloudVerdict(localVerdict, response, input.text);
}
