import * as logger from 'firebase-functions/logger';
import {submitDiagnosticsRequestSchema} from '../../../src/domain/api/submitDiagnostics';
import {createEndpoint} from '../http/createEndpoint';

export const submitDiagnostics = createEndpoint({
  name: 'submitDiagnostics',
  requestSchema: submitDiagnosticsRequestSchema,
  handleCall({body}) {
    logger.info('Diagnostics', {diagnostics: body});
    return {};
  },
});
