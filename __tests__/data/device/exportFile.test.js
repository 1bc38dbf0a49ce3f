import {existsSync, readFileSync} from 'node:fs';

import Share from 'react-native-share';

import {
  discardExportFile,
  offerExportFile,
} from '../../../data/device/exportFile';

test('an export goes to the share sheet as a file, until it is discarded', async () => {
  await offerExportFile('mine.json', '{"title": "감사"}');
  const [{type, url}] = Share.open.mock.lastCall;
  const path = url.replace('file://', '');
  expect(type).toBe('application/json');
  expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual({title: '감사'});
  await discardExportFile();
  expect(existsSync(path)).toBe(false);
});
