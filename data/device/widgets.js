import {
  DocumentDirectoryPath,
  pathForGroup,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import moment from 'moment';
import {Platform} from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import {drawVerseWidget} from './widgetsView';

// VerseWidget.swift reads this file from this App Group.
const APP_GROUP = 'group.app.biblereadingprayer';
const FILE_NAME = 'widget-days.json';
// The class in VerseWidget.kt.
const ANDROID_WIDGET = 'VerseWidget';
const LINK_SCHEME = 'biblereadingprayer://';

async function daysFile() {
  const folder =
    Platform.OS === 'ios'
      ? await pathForGroup(APP_GROUP)
      : DocumentDirectoryPath;
  return `${folder}/${FILE_NAME}`;
}

/** Today's verse; once the published days run out, the last of them. */
function currentDay(days) {
  const today = moment().format('YYYY-MM-DD');
  return days.findLast(({date}) => date <= today) ?? days[0];
}

/** For index.js, since Android draws widgets with no screen mounted. */
export function registerWidgets() {
  if (Platform.OS !== 'android') {
    return;
  }
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) => {
    // A widget can be added before the app has published anything.
    const days = await readFile(await daysFile())
      .then(JSON.parse)
      .catch(() => []);
    renderWidget(drawVerseWidget(currentDay(days), widgetInfo));
  });
}

/**
 * Replaces the widgets' verses: `[{date: 'YYYY-MM-DD', reference, text, link}]`.
 * `link` is a path in the app, such as `/bible/bsb/43/10?verse=11`, or its URL.
 */
export async function publishWidgetDays(newDays) {
  const days = newDays
    .map(({date, reference, text, link}) => ({
      date,
      reference,
      text,
      link: link.replace(/^\//, LINK_SCHEME),
    }))
    .sort((a, b) => a.date.localeCompare(b.date));
  await writeFile(await daysFile(), JSON.stringify(days));
  // Android only: on iOS, AppDelegate reloads the widgets as the app is left.
  await requestWidgetUpdate({
    widgetName: ANDROID_WIDGET,
    renderWidget: (size) => drawVerseWidget(currentDay(days), size),
  });
}
