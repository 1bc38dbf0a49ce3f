import path from 'node:path';
import app from '../../app.json';
import {LOCALES, matchLocale} from '../../logic/localization/locales';
import {
  filesUnder,
  hasFile,
  readElements,
  readText,
} from '../support/projectFiles';

const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/app/biblereadingprayer`;
const MANIFEST = `${MAIN}/AndroidManifest.xml`;

const resources = filesUnder(`${MAIN}/res`);
const xmlFiles = resources
  .filter((file) => file.endsWith('.xml'))
  .map((file) => `${MAIN}/res/${file}`);
const manifest = readElements(MANIFEST);
const tagged = (elements, name) => elements.filter(({tag}) => tag === name);
const nameOf = (element) => element['android:name'];

test('every resource that the XML names exists', () => {
  const defined = [
    ...resources.map((file) => {
      const {dir, name} = path.parse(file);
      return `@${dir.split('-')[0]}/${name}`;
    }),
    ...xmlFiles.flatMap(readElements).map(({tag, name}) => `@${tag}/${name}`),
    // From react-native-android-widget and AppCompat.
    '@layout/rn_widget',
  ];
  const missing = [MANIFEST, ...xmlFiles]
    .flatMap(readElements)
    .flatMap(Object.values)
    .filter((value) => value.startsWith('@') && !value.includes('/abc_'))
    .filter((value) => !defined.includes(value));
  expect(missing).toEqual([]);
  expect(defined).toContain('@mipmap/ic_notification');
});

test('every class that the manifest names exists', () => {
  const own = manifest.map(nameOf).filter((name) => name?.startsWith('.'));
  expect(own).toContain('.VerseWidget');
  for (const name of own.map((dotted) => dotted.slice(1))) {
    expect(readText(`${KOTLIN}/${name}.kt`)).toContain(`class ${name} `);
  }
  const player = nameOf(tagged(manifest, 'service')[0]).replaceAll('.', '/');
  const sources = 'node_modules/react-native-video/android/src/main/java';
  expect(hasFile(`${sources}/${player}.kt`)).toBe(true);
});

test('Kotlin and JavaScript agree on their names', () => {
  expect(readText(`${KOTLIN}/MainActivity.kt`)).toContain(`"${app.name}"`);
  const [, task] = readText(`${KOTLIN}/TimeZoneReceiver.kt`).match(
    /HeadlessJsTaskConfig\("(\w+)"/,
  );
  expect(readText('data/device/notifications.js')).toContain(`'${task}'`);
});

test('a release has no cleartext, cloud backup or debug key', () => {
  const [application] = tagged(manifest, 'application');
  expect(application).toMatchObject({
    'android:allowBackup': 'false',
    'android:usesCleartextTraffic': '${usesCleartextTraffic}',
  });
  expect(application['android:networkSecurityConfig']).toBeUndefined();
  expect(readText('android/app/build.gradle')).not.toMatch(
    /usesCleartextTraffic|signingConfigs\.debug/,
  );
});

test('only the activity is open to other apps', () => {
  const exported = manifest.filter(
    (element) => element['android:exported'] === 'true',
  );
  expect(exported.map(nameOf)).toEqual(['.MainActivity']);
});

test('no library brings a permission that we have not chosen', () => {
  const {devDependencies} = JSON.parse(readText('package.json'));
  const asked = [...Object.keys(devDependencies), 'expo-file-system']
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .flatMap(readElements);
  const removed = manifest
    .filter((element) => element['tools:node'] === 'remove')
    .map(nameOf);
  const kept = tagged([...manifest, ...asked], 'uses-permission')
    .map(nameOf)
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  expect([...new Set(kept)].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('every locale is declared, and names the widget', () => {
  const declared = tagged(
    readElements(`${MAIN}/res/xml/locales.xml`),
    'locale',
  );
  expect(declared.map(nameOf).map(matchLocale)).toEqual(LOCALES);
  const named = xmlFiles.filter((file) =>
    readElements(file).some(({name}) => name === 'widget_name'),
  );
  expect(named).toHaveLength(LOCALES.length);
});
