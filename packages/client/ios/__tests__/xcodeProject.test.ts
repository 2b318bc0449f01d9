import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  CONTAINER_TARGET,
  EXTENSION_TARGET,
  FILE_PATHS_BY_ID,
  getBuildPhases,
  getBuildSettings,
  getObject,
  getTarget,
  IOS_DIRECTORY,
  listFilePaths,
  listMatches,
  listPhaseFilePaths,
  readTargetSources,
  readText,
  TARGET_NAMES
} from './xcodeProject';

const PLUGINS_DESTINATION = 13;

function findMissingPaths(filePaths: string[]) {
  return filePaths.filter(
    (filePath) => !existsSync(path.join(IOS_DIRECTORY, filePath))
  );
}

it('references only files that exist', () => {
  expect(findMissingPaths([...FILE_PATHS_BY_ID.values()])).toEqual([]);
});

describe.each(TARGET_NAMES)('the %s target', (targetName) => {
  const directories = [targetName, 'Shared'];
  const settings = getBuildSettings(targetName);
  const headerPaths = listFilePaths(directories, /\.h$/);
  const code = [
    ...readTargetSources(targetName),
    ...headerPaths.map(readText)
  ].join('\n');

  it('compiles exactly its own and the shared sources', () => {
    expect(listPhaseFilePaths(targetName, 'PBXSourcesBuildPhase')).toEqual(
      listFilePaths(directories, /\.(mm|swift)$/)
    );
  });

  it('compiles a Swift file, so that the Swift pods link', () => {
    expect(
      listPhaseFilePaths(targetName, 'PBXSourcesBuildPhase')
    ).toContainEqual(expect.stringMatching(/\.swift$/));
  });

  it('copies exactly its own and the shared resources, and every font', () => {
    expect(listPhaseFilePaths(targetName, 'PBXResourcesBuildPhase')).toEqual(
      listFilePaths(
        [...directories, '../assets/fonts'],
        /\.(storyboard|ttf|xcassets|xcprivacy)$/
      )
    );
  });

  it("has its headers in the project, where Xcode's header map finds them", () => {
    expect([...FILE_PATHS_BY_ID.values()]).toEqual(
      expect.arrayContaining(headerPaths)
    );
  });

  it('imports only its own and the shared headers', () => {
    expect(headerPaths.map((headerPath) => path.basename(headerPath))).toEqual(
      expect.arrayContaining(listMatches(code, /#import "(.+)"/g))
    );
  });

  it('includes only C++ headers that exist', () => {
    const includedPaths = listMatches(code, /#include "(.+)"/g).map(
      (includedPath) => `../cpp/${includedPath}`
    );

    expect(findMissingPaths(includedPaths)).toEqual([]);
  });

  it('has the same target settings in Debug and Release', () => {
    const [debugSettings, releaseSettings] = getObject(
      getTarget(targetName).buildConfigurationList
    ).buildConfigurations.map((id) => getObject(id).buildSettings);

    expect(debugSettings).toEqual(releaseSettings);
  });

  it('runs on iPhone and iPad', () => {
    expect(settings.TARGETED_DEVICE_FAMILY).toBe('1,2');
  });

  it("runs React Native's bundling script", () => {
    const scripts = getBuildPhases(targetName, 'PBXShellScriptBuildPhase').map(
      ({ shellScript }) => shellScript
    );

    expect(scripts).toContainEqual(
      expect.stringContaining('react-native-xcode.sh')
    );
  });

  it('moves debug tables from its release bytecode to a source map', () => {
    expect(settings.SOURCEMAP_FILE).toMatch(/\$\(BUNDLE_NAME\).*\.map$/);
  });

  it('names its bundle after its entry file', () => {
    expect(settings.ENTRY_FILE).toBe(`${settings.BUNDLE_NAME!}.js`);
  });

  it('loads the bundle that it builds', () => {
    expect(listMatches(code, /initWithBundleName:@"(.+)"/g)).toEqual([
      settings.BUNDLE_NAME
    ]);
  });

  it('starts the component that its entry file registers', () => {
    const entry = readText(`../${settings.ENTRY_FILE!}`);
    const [componentName] = listMatches(entry, /registerComponent\('(\w+)'/g);

    expect(listMatches(code, /WithModuleName:@"(\w+)"/g)).toEqual([
      componentName
    ]);
  });

  it('has a shared scheme that builds it', () => {
    const scheme = readText(
      `Braidlight.xcodeproj/xcshareddata/xcschemes/${targetName}.xcscheme`
    );
    const [firstTargetId] = listMatches(
      scheme,
      /BlueprintIdentifier = "(\w+)"/g
    );

    expect(getObject(firstTargetId!).name).toBe(targetName);
  });
});

describe('the container app', () => {
  it('depends on the extension', () => {
    const dependencyNames = getTarget(CONTAINER_TARGET).dependencies.map(
      (id) => getObject(getObject(id).target).name
    );

    expect(dependencyNames).toEqual([EXTENSION_TARGET]);
  });

  it('embeds the extension in PlugIns', () => {
    expect(
      getBuildPhases(CONTAINER_TARGET, 'PBXCopyFilesBuildPhase')
    ).toMatchObject([{ dstSubfolderSpec: PLUGINS_DESTINATION }]);
    expect(
      listPhaseFilePaths(CONTAINER_TARGET, 'PBXCopyFilesBuildPhase')
    ).toEqual(['BraidlightAudioUnit.appex']);
  });

  it.each(['AppIcon.appiconset', 'LaunchBraid.imageset'])(
    'has the image that %s lists',
    (imageSetName) => {
      const directory = `Braidlight/Images.xcassets/${imageSetName}`;
      const [fileName] = listMatches(
        readText(`${directory}/Contents.json`),
        /"filename" : "(.+)"/g
      );

      expect(listFilePaths([directory], /\.png$/)).toEqual([
        `${directory}/${fileName!}`
      ]);
    }
  );
});

describe('the extension', () => {
  const settings = getBuildSettings(EXTENSION_TARGET);

  it('is restricted to extension-safe API', () => {
    expect(settings.APPLICATION_EXTENSION_API_ONLY).toBe('YES');
  });

  it('finds the frameworks that the container app embeds', () => {
    expect(settings.LD_RUNPATH_SEARCH_PATHS).toContain(
      '@executable_path/../../Frameworks'
    );
  });
});
