/** Compares the Kotlin module with the generated Java spec and the TypeScript side. Each function returns the mismatches. */
import {findCaptures} from './findCaptures';
import {listMissing} from './listMissing';
import {
  getSource,
  listSources,
  type AndroidSources,
} from './readAndroidSources';

const MODULE_FILE_NAME = 'TextwardSmsModule.kt';
const LIFECYCLE_SIGNATURES = ['initialize()', 'invalidate()'];

/** Codegen boxes a nullable primitive. */
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  Boolean: 'Boolean?',
  Double: 'Double?',
};

function getJavaParameterType(parameter: string): string {
  const [javaType = ''] = parameter.replace('@Nullable ', '').split(' ');
  const nullMarker = parameter.startsWith('@Nullable') ? '?' : '';
  return KOTLIN_TYPES[javaType] ?? javaType + nullMarker;
}

function getKotlinParameterType(parameter: string): string {
  return parameter.replace(/^\w+: /, '');
}

/** `pattern` captures a method's name and its parameter list. */
function listSignatures(
  source: string,
  pattern: RegExp,
  getType: (parameter: string) => string,
): string[] {
  return [...source.matchAll(pattern)].map(([, name = '', parameters = '']) => {
    const types = parameters
      .split(',')
      .map(parameter => getType(parameter.trim()))
      .filter(type => type !== '');
    return `${name}(${types.join(', ')})`;
  });
}

export function findOverrideMismatches(
  javaSpec: string,
  sources: AndroidSources,
): string[] {
  const specSignatures = listSignatures(
    javaSpec,
    /public abstract \S+ (\w+)\(([^)]*)\)/g,
    getJavaParameterType,
  );
  const overrideSignatures = listSignatures(
    getSource(sources, MODULE_FILE_NAME),
    /^ *override fun (\w+)\(([^)]*)\)/gm,
    getKotlinParameterType,
  );
  return [
    ...listMissing(specSignatures, overrideSignatures).map(
      signature => `No override of ${signature}`,
    ),
    ...listMissing(overrideSignatures, [
      ...specSignatures,
      ...LIFECYCLE_SIGNATURES,
    ]).map(signature => `${signature} overrides nothing`),
  ];
}

export function findEventMismatches(
  javaSpec: string,
  sources: AndroidSources,
): string[] {
  const emitterPattern = /\b(emitOn\w+)\(/g;
  const declaredEmitters = findCaptures(javaSpec, emitterPattern);
  const calledEmitters = findCaptures(
    getSource(sources, MODULE_FILE_NAME),
    emitterPattern,
  );
  return [
    ...listMissing(declaredEmitters, calledEmitters).map(
      name => `${name} is never called`,
    ),
    ...listMissing(calledEmitters, declaredEmitters).map(
      name => `${name} is not in the spec`,
    ),
  ];
}

export function findUnknownTaskNames(
  taskNames: string[],
  sources: AndroidSources,
): string[] {
  const kotlinTaskNames = findCaptures(
    getSource(sources, 'TaskNames.kt'),
    /const val \w+ = "([^"]*)"/g,
  );
  return listMissing(kotlinTaskNames, taskNames);
}

/** Codegen passes objects as untyped maps, so each field name and union member must occur as a Kotlin string. */
export function findUnmappedNames(
  typeScriptSpec: string,
  sources: AndroidSources,
): string[] {
  const typeDeclarations = findCaptures(
    typeScriptSpec,
    /^export type \w+ = (\{[^}]*\}|[^;]*);/gm,
  ).join('\n');
  const specNames = [
    ...findCaptures(typeDeclarations, /^ +(\w+)\??:/gm),
    ...findCaptures(typeDeclarations, /'(\w+)'/g),
  ];
  const kotlinSource = listSources(sources, '.kt').join('\n');
  return listMissing(specNames, findCaptures(kotlinSource, /"(\w+)"/g));
}
