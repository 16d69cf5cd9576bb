/** Resolves the names by which the Kotlin, the manifest and the resources refer to each other. Each function returns the unresolved ones. */
import {findCaptures} from './findCaptures';
import {listMissing} from './listMissing';
import {parseManifest} from './parseManifest';
import {
  getSource,
  listSources,
  type AndroidSources,
} from './readAndroidSources';

const NAMESPACE = 'app.textward';
const GENERATED_CLASSES = [
  `${NAMESPACE}.R`,
  `${NAMESPACE}.specs.NativeTextwardSmsSpec`,
];
const LIBRARY_COMPONENTS = ['com.android.mms.transaction.TransactionService'];

const DECLARATION_PATTERN =
  /^(?:(?:const|data|enum|inline) )*(?:class|object|val|fun)(?: <\w+>)? (?:\w+\.)?(\w+)/gm;
const COMPONENT_CLASS_PATTERN =
  /^class (\w+) : \w*(?:Activity|Receiver|Service)\(\)/gm;

/** Returns the qualified name of each top-level declaration that `pattern` captures. */
function listDeclarations(sources: AndroidSources, pattern: RegExp): string[] {
  return listSources(sources, '.kt').flatMap(source => {
    const [packageName = ''] = findCaptures(source, /^package (\S+)/gm);
    return findCaptures(source, pattern).map(name => `${packageName}.${name}`);
  });
}

function qualifyName({name}: {name: string}): string {
  return name.startsWith('.') ? NAMESPACE + name : name;
}

function listManifestClasses(sources: AndroidSources): string[] {
  const {application} = parseManifest(sources);
  const {activity, receiver, service} = application;
  return [application, ...activity, ...receiver, ...service].map(qualifyName);
}

function listResources(sources: AndroidSources): string[] {
  return Object.entries(sources).flatMap(([filePath, source]) =>
    filePath.startsWith('res/values/')
      ? findCaptures(source, /<(string|color|style) name="([\w.]+)"/g, '/')
      : findCaptures(filePath, /^res\/([a-z]+)[\w-]*\/(\w+)\.xml$/g, '/'),
  );
}

export function findMissingComponentClasses(sources: AndroidSources): string[] {
  return listMissing(listManifestClasses(sources), [
    ...listDeclarations(sources, DECLARATION_PATTERN),
    ...LIBRARY_COMPONENTS,
  ]);
}

/** Covers the component classes and the activity aliases that Kotlin names. */
export function findUndeclaredComponents(sources: AndroidSources): string[] {
  const kotlinComponents = [
    ...listDeclarations(sources, COMPONENT_CLASS_PATTERN),
    ...findCaptures(
      getSource(sources, 'LaunchIntents.kt'),
      /_ALIAS = "([^"]*)"/g,
    ),
  ];
  return listMissing(kotlinComponents, [
    ...listManifestClasses(sources),
    ...parseManifest(sources).application['activity-alias'].map(qualifyName),
  ]);
}

export function findUndeclaredPermissions(sources: AndroidSources): string[] {
  const kotlinPermissions = findCaptures(
    listSources(sources, '.kt').join('\n'),
    /\bManifest\.(permission\.\w+)/g,
  ).map(name => `android.${name}`);
  return listMissing(kotlinPermissions, parseManifest(sources).permissions);
}

export function findMissingResources(sources: AndroidSources): string[] {
  const kotlinSource = listSources(sources, '.kt').join('\n');
  const xmlSource = listSources(sources, '.xml').join('\n');
  const references = [
    ...findCaptures(kotlinSource, /\bR\.(\w+)\.(\w+)/g, '/'),
    // AppCompat supplies the resources whose names start with abc_.
    ...findCaptures(xmlSource, /@(\w+\/(?!abc_)[\w.]+)/g),
  ];
  return listMissing([...new Set(references)], listResources(sources));
}

export function findUnresolvedImports(sources: AndroidSources): string[] {
  const projectImports = findCaptures(
    listSources(sources, '.kt').join('\n'),
    /^import (app\.textward\.\S+)/gm,
  );
  return listMissing(projectImports, [
    ...listDeclarations(sources, DECLARATION_PATTERN),
    ...GENERATED_CLASSES,
  ]);
}
