import * as files from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// react-native-share can hand other Android apps a file only from the cache.
const FOLDER = `${files.CachesDirectoryPath}/export`;

export async function discardExportFile() {
  if (await files.exists(FOLDER)) {
    await files.unlink(FOLDER);
  }
}

/** The file stays: Android answers before the chosen app has read it. */
export async function offerExportFile(name, json) {
  const path = `${FOLDER}/${name}`;
  await discardExportFile();
  await files.mkdir(FOLDER);
  await files.writeFile(path, json, 'utf8');
  await Share.open({
    url: `file://${path}`,
    type: 'application/json',
    failOnCancel: false,
  });
}
