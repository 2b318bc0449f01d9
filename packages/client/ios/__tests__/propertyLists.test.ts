import path from 'node:path';

import { parse as parsePropertyList } from 'plist';

import {
  CONTAINER_TARGET,
  EXTENSION_TARGET,
  getBuildSettings,
  listFilePaths,
  readPropertyList,
  readTargetSources,
  readText,
  TARGET_NAMES
} from './xcodeProject';

const containerInfo = readPropertyList(CONTAINER_TARGET, 'INFOPLIST_FILE');
const extensionInfo = readPropertyList(EXTENSION_TARGET, 'INFOPLIST_FILE');
const bundleIdentifier = containerInfo.CFBundleIdentifier as string;

function expectAudioComponent(expectedFields: object) {
  expect(extensionInfo.NSExtension).toMatchObject({
    NSExtensionAttributes: { AudioComponents: [expectedFields] }
  });
}

function expectClassInTarget(className: string, targetName: string) {
  expect(readTargetSources(targetName).join()).toMatch(
    new RegExp(`@implementation ${className}\\b`)
  );
}

describe.each(TARGET_NAMES)('the %s target', (targetName) => {
  const info = readPropertyList(targetName, 'INFOPLIST_FILE');

  it('names the App Group in Info.plist', () => {
    expect(info.AppGroupIdentifier).toBe(`group.${bundleIdentifier}`);
  });

  it('is entitled to the App Group and nothing else', () => {
    expect(readPropertyList(targetName, 'CODE_SIGN_ENTITLEMENTS')).toEqual({
      'com.apple.security.application-groups': [`group.${bundleIdentifier}`]
    });
  });

  it('registers every font', () => {
    const fontPaths = listFilePaths(['../assets/fonts'], /\.ttf$/);

    expect(info.UIAppFonts).toEqual(
      fontPaths.map((fontPath) => path.basename(fontPath))
    );
  });
});

describe('the container app', () => {
  it('names a scene delegate that it compiles', () => {
    expect(containerInfo.UIApplicationSceneManifest).toHaveProperty(
      'UISceneConfigurations.UIWindowSceneSessionRoleApplication.0.UISceneDelegateClassName',
      'BRLSceneDelegate'
    );
    expectClassInTarget('BRLSceneDelegate', CONTAINER_TARGET);
  });

  it('opens copies of JSON files', () => {
    expect(containerInfo).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.json'] }],
      LSSupportsOpeningDocumentsInPlace: false
    });
  });
});

describe('the extension', () => {
  it("extends the container app's bundle identifier", () => {
    expect(extensionInfo.CFBundleIdentifier).toBe(
      `${bundleIdentifier}.audiounit`
    );
  });

  it('names a principal class that it compiles', () => {
    expect(extensionInfo.NSExtension).toHaveProperty(
      'NSExtensionPrincipalClass',
      'BRLAudioUnitViewController'
    );
    expectClassInTarget('BRLAudioUnitViewController', EXTENSION_TARGET);
  });

  it('is an audio unit with a view', () => {
    expect(extensionInfo.NSExtension).toHaveProperty(
      'NSExtensionPointIdentifier',
      'com.apple.AudioUnit-UI'
    );
  });

  it('is an effect that receives MIDI', () => {
    expectAudioComponent({ type: 'aumf' });
  });

  it.each(['subtype', 'manufacturer'])(
    'has a four-character %s code',
    (key) => {
      expectAudioComponent({
        [key]: expect.stringMatching(/^\w{4}$/) as unknown
      });
    }
  );

  it("packs the app's version into the component version", () => {
    const [major, minor, patch] = getBuildSettings(EXTENSION_TARGET)
      .MARKETING_VERSION!.split('.')
      .map(Number);

    expectAudioComponent({ version: major! * 65536 + minor! * 256 + patch! });
  });
});

it('declares no tracking and no collected data', () => {
  expect(
    parsePropertyList(readText('Shared/PrivacyInfo.xcprivacy'))
  ).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: []
  });
});
