import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';

/**
 * A folder that stays out of iCloud and computer backups. Android's rules are
 * in res/xml/data_extraction_rules.xml.
 */
export function localFolder(name) {
  const path = `${DocumentDirectoryPath}/${name}`;
  return {path, make: () => mkdir(path, {NSURLIsExcludedFromBackupKey: true})};
}
