import * as logger from 'firebase-functions/logger';
import {submitReportRequestSchema} from '../../../src/domain/api/submitReport';
import {createEndpoint} from '../http/createEndpoint';

export const submitReport = createEndpoint({
  name: 'submitReport',
  requestSchema: submitReportRequestSchema,
  handleCall({body}) {
    logger.info('Mistake report', {report: body});
    return {};
  },
});
