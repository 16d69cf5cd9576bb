import {classifyMessageLocally} from '../../src/domain/classifyMessageLocally';
import {classifyWithCloudCheck} from './classifyWithCloudCheck';
import {toClassificationInput, type OtpRow} from './labelledRows';
import {computeRate, type Measure} from './rates';

export function measureCodes(rows: OtpRow[]): Measure[] {
  const results = rows.map(row => ({
    ...row,
    local: classifyMessageLocally(toClassificationInput(row)),
    cloud: classifyWithCloudCheck(toClassificationInput(row)),
  }));
  const resultsWithPurpose = results.filter(
    ({expectedCode, purpose}) => expectedCode !== null && purpose,
  );
  return [
    {
      name: 'Wrong, missed or false code',
      rates: {
        Local: computeRate(
          results,
          ({local, expectedCode}) => local.otpCode !== expectedCode,
        ),
        Cloud: computeRate(
          results,
          ({cloud, expectedCode}) => cloud.otpCode !== expectedCode,
        ),
      },
    },
    {
      name: 'OTP purpose correct',
      rates: {
        Cloud: computeRate(
          resultsWithPurpose,
          ({cloud, purpose}) => cloud.otpPurpose === purpose,
        ),
      },
    },
  ];
}
