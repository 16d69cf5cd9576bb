export {classifyMessage} from './handlers/classifyMessage';
export {startTrial} from './handlers/startTrial';
export {submitDiagnostics} from './handlers/submitDiagnostics';
export {submitReport} from './handlers/submitReport';
export {verifyPurchase} from './handlers/verifyPurchase';
