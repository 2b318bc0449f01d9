import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePropertyList } from 'plist';

/** The fields that the tests read, from every kind of object in project.pbxproj. */
interface ProjectObject {
  isa: string;
  name: string;
  path?: string;
  sourceTree: string;
  children?: string[];
  mainGroup: string;
  targets: string[];
  target: string;
  dependencies: string[];
  buildPhases: string[];
  files: string[];
  fileRef: string;
  dstSubfolderSpec: number;
  shellScript: string;
  buildConfigurationList: string;
  buildConfigurations: string[];
  baseConfigurationReference: string;
  buildSettings: Record<string, string>;
}

export const IOS_DIRECTORY = path.resolve(__dirname, '..');
export const CONTAINER_TARGET = 'Braidlight';
export const EXTENSION_TARGET = 'BraidlightAudioUnit';
export const TARGET_NAMES = [CONTAINER_TARGET, EXTENSION_TARGET];

/** `filePath`, like every path in this file, is relative to ios/. */
export function readText(filePath: string) {
  return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

export function listFilePaths(directories: string[], fileNamePattern: RegExp) {
  return directories
    .flatMap((directory) =>
      readdirSync(path.join(IOS_DIRECTORY, directory))
        .filter((fileName) => fileNamePattern.test(fileName))
        .map((fileName) => path.join(directory, fileName))
    )
    .sort();
}

export function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, match]) => match!);
}

const { objects, rootObject } = parseProject(
  readText('Braidlight.xcodeproj/project.pbxproj')
) as unknown as { objects: Record<string, ProjectObject>; rootObject: string };

export function getObject(id: string) {
  return objects[id]!;
}

const project = getObject(rootObject);

function listGroupFiles(id: string, parentPath: string): [string, string][] {
  const { children, path: ownPath = '', sourceTree } = getObject(id);
  // `pod install` adds the Pods group, whose files are not committed.
  if (sourceTree !== '<group>' || ownPath === 'Pods') {
    return [];
  }
  const fullPath = path.join(parentPath, ownPath);
  return (
    children?.flatMap((childId) => listGroupFiles(childId, fullPath)) ?? [
      [id, fullPath]
    ]
  );
}

export const FILE_PATHS_BY_ID = new Map(listGroupFiles(project.mainGroup, ''));

export function getTarget(targetName: string) {
  return project.targets
    .map(getObject)
    .find(({ name }) => name === targetName)!;
}

export function getBuildPhases(targetName: string, phaseType: string) {
  return getTarget(targetName)
    .buildPhases.map(getObject)
    .filter(({ isa }) => isa === phaseType);
}

export function listPhaseFilePaths(targetName: string, phaseType: string) {
  return getBuildPhases(targetName, phaseType)
    .flatMap(({ files }) => files.map((id) => getObject(id).fileRef))
    .map((id) => FILE_PATHS_BY_ID.get(id) ?? getObject(id).path!)
    .sort();
}

export function readTargetSources(targetName: string) {
  return listPhaseFilePaths(targetName, 'PBXSourcesBuildPhase').map(readText);
}

function getReleaseConfiguration({ buildConfigurationList }: ProjectObject) {
  return getObject(buildConfigurationList)
    .buildConfigurations.map(getObject)
    .find(({ name }) => name === 'Release')!;
}

/** Merges the xcconfig file, the project and the target, in Xcode's order of precedence. */
export function getBuildSettings(targetName: string): Record<string, string> {
  const { baseConfigurationReference, buildSettings } =
    getReleaseConfiguration(project);
  const assignments = readText(
    FILE_PATHS_BY_ID.get(baseConfigurationReference)!
  ).matchAll(/^(\w+) = (.*)$/gm);
  return {
    ...Object.fromEntries(
      [...assignments].map(([, name, value]) => [name!, value!])
    ),
    ...buildSettings,
    ...getReleaseConfiguration(getTarget(targetName)).buildSettings
  };
}

function expandSettings(
  text: string,
  settings: Record<string, string>
): string {
  return text.replace(/\$\((\w+)\)/g, (reference, name: string) => {
    const value = settings[name];
    return value === undefined ? reference : expandSettings(value, settings);
  });
}

/** Reads the property list that the build setting `settingName` names, with settings expanded. */
export function readPropertyList(targetName: string, settingName: string) {
  const settings = getBuildSettings(targetName);
  const text = expandSettings(readText(settings[settingName]!), settings);
  return parsePropertyList(text) as Record<string, unknown>;
}
