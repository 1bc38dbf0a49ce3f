import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {userDatabase} from '../../../data/database/userDatabase';
import {listAudioFiles} from '../../../data/device/audioFiles';
import {listBibleFiles} from '../../../data/device/bibleFiles';
import {
  DocumentDirectoryPath,
  notBackedUp,
} from '../../support/app/filesStandIn';
import {readElements, readText} from '../../support/projectFiles';

test('iOS backs up no database, download or async-storage', async () => {
  await Promise.all([userDatabase(), listAudioFiles(), listBibleFiles()]);
  const folders = readdirSync(DocumentDirectoryPath).sort();
  expect(folders).toEqual(['audio', 'bibles', 'databases']);
  expect(notBackedUp).toEqual(
    new Set(folders.map((name) => join(DocumentDirectoryPath, name))),
  );
  // async-storage stays out unless this key says otherwise.
  expect(readText('ios/BibleReadingPrayer/Info.plist')).not.toContain(
    'RCTAsyncStorageExcludeFromBackup',
  );
});

test("Android moves only async-storage's database to a new phone", () => {
  const [, name] = readText(
    'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
  ).match(/DATABASE_NAME = "(\w+)"/);
  const included = readElements(
    'android/app/src/main/res/xml/data_extraction_rules.xml',
  ).filter(({tag}) => tag === 'include');
  expect(included.map(({domain, path}) => `${domain}/${path}`)).toEqual(
    ['', '-journal', '-wal'].map((suffix) => `database/${name}${suffix}`),
  );
});
