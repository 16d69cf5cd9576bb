/** Bundles the functions into functions/dist. `firebase deploy` runs it first. */
import path from 'node:path';
import {bundleFunctions} from './backend/bundleFunctions';

bundleFunctions(path.resolve(__dirname, '../functions'));
