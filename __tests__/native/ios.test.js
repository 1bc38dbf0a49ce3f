import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import app from '../../app.json';
import {LOCALES, matchLocale} from '../../logic/localization/locales';
import {
  filesUnder,
  hasFile,
  inProject,
  readText,
} from '../support/projectFiles';

const PROJECT = `ios/${app.name}.xcodeproj/project.pbxproj`;

const sections = xcode.project(inProject(PROJECT)).parseSync().hash
  .project.objects;
const objects = Object.assign({}, ...Object.values(sections));
const allOf = (isa) =>
  Object.values(objects).filter((item) => item.isa === isa);
const follow = (list) => list.map(({value}) => objects[value]);
const pathOf = (file) => file.path.replaceAll('"', '');
const readPlist = (file) => plist.parse(readText(`ios/${file}`));

const [appTarget, widgetTarget] = allOf('PBXNativeTarget');
const info = readPlist(`${app.name}/Info.plist`);

const phasesOf = (target, isa) =>
  follow(target.buildPhases).filter((phase) => phase.isa === isa);
const builtFiles = (target, isa) =>
  phasesOf(target, isa)
    .flatMap((phase) => follow(phase.files))
    .map(({fileRef}) => path.basename(pathOf(objects[fileRef])));
const settingsOf = (target) =>
  follow(objects[target.buildConfigurationList].buildConfigurations).map(
    ({buildSettings}) => buildSettings,
  );

test('every id in the project names an object', () => {
  const ids = readText(PROJECT).match(/\b[0-9A-F]{24}\b/g);
  expect(ids.filter((id) => !objects[id])).toEqual([]);
});

test('every file of ours in the project exists', () => {
  const files = allOf('PBXFileReference')
    .filter(({sourceTree}) => sourceTree === '"<group>"')
    .map(pathOf)
    .filter((file) => !file.includes('Pods-'));
  expect(files).toContain('VerseWidget/VerseWidget.swift');
  expect(files.filter((file) => !hasFile(`ios/${file}`))).toEqual([]);
});

test('every image in the catalog exists', () => {
  for (const set of ['AppIcon.appiconset', 'LaunchIcon.imageset']) {
    const folder = `ios/${app.name}/Images.xcassets/${set}`;
    for (const image of JSON.parse(readText(`${folder}/Contents.json`))
      .images) {
      expect(filesUnder(folder)).toContain(image.filename);
    }
  }
});

test('the app builds the widget and embeds it', () => {
  expect(builtFiles(widgetTarget, 'PBXSourcesBuildPhase')).toEqual([
    'VerseWidget.swift',
  ]);
  expect(builtFiles(appTarget, 'PBXCopyFilesBuildPhase')).toEqual([
    'VerseWidget.appex',
  ]);
  expect(objects[follow(appTarget.dependencies)[0].target]).toBe(widgetTarget);
  const [{PRODUCT_BUNDLE_IDENTIFIER: appId}] = settingsOf(appTarget);
  for (const settings of settingsOf(widgetTarget)) {
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(`${appId}.widget`);
    expect(readPlist(settings.INFOPLIST_FILE).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  }
});

test('both targets, Swift and JavaScript use one App Group and file', () => {
  const swift = readText('ios/VerseWidget/VerseWidget.swift');
  const javascript = readText('data/device/widgets.js');
  for (const settings of [appTarget, widgetTarget].flatMap(settingsOf)) {
    const entitlements = readPlist(settings.CODE_SIGN_ENTITLEMENTS);
    const [group] = entitlements['com.apple.security.application-groups'];
    expect(swift).toContain(`"${group}"`);
    expect(javascript).toContain(`'${group}'`);
  }
  expect(javascript).toContain(`'${swift.match(/"([\w-]+\.json)"/)[1]}'`);
});

test('every font is copied into the app and declared', () => {
  const fonts = filesUnder('assets/fonts').filter((file) =>
    file.endsWith('.ttf'),
  );
  expect(builtFiles(appTarget, 'PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining(fonts),
  );
  // The icon package's pod copies its own font.
  expect(new Set(info.UIAppFonts)).toEqual(
    new Set([...fonts, 'MaterialDesignIcons.ttf']),
  );
});

test('only a debug build may use plain HTTP', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  const loosening = phasesOf(appTarget, 'PBXShellScriptBuildPhase')
    .map(({shellScript}) => JSON.parse(shellScript))
    .filter((script) => script.includes('NSAppTransportSecurity'));
  expect(loosening).toEqual([
    expect.stringMatching(/^if \[ "\$CONFIGURATION" = Debug \]; then\n.+\nfi/),
  ]);
});

test('the app declares its name, links, locales and background audio', () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(readText(`ios/${app.name}/AppDelegate.swift`)).toContain(
    `ModuleName = "${app.name}"`,
  );
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'biblereadingprayer',
  ]);
  expect(info.CFBundleLocalizations.map(matchLocale)).toEqual(LOCALES);
  expect(info.UIBackgroundModes).toEqual(['audio']);
});
