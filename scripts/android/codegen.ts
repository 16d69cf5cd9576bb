/** Generates the Java spec of the SMS module without Gradle. */
import path from 'node:path';
import {generateJavaSpec} from './generateJavaSpec';
import {PROJECT_DIRECTORY} from './readAndroidSources';

const OUTPUT_DIRECTORY = 'build/codegen';

generateJavaSpec(path.join(PROJECT_DIRECTORY, OUTPUT_DIRECTORY));
console.log(`Generated the Java spec in ${OUTPUT_DIRECTORY}`);
