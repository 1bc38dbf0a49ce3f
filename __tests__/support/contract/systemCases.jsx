import {appVersion} from '../../../data/device/appVersion';
import {matchWindow} from '../../../data/device/appWindow';
import {onReconnect} from '../../../data/device/connection';
import * as exportFile from '../../../data/device/exportFile';
import * as notifications from '../../../data/device/notifications';
import {keepPictures, pictureAddress} from '../../../data/device/pictures';
import {serverAddress} from '../../../data/device/serverAddress';
import {copyText, shareText} from '../../../data/device/sharing';
import {watchStorageAccess} from '../../../data/device/storageAccess';
import TimePicker from '../../../data/device/timePicker';
import {publishWidgetDays, registerWidgets} from '../../../data/device/widgets';
import {openDatabase} from '../../../data/device/sqlite';
import {darkColors, lightColors} from '../../../styles/colors';
import {outcomeOf} from './outcomes';

const VERSE = '태초에 “하나님이”\nGenesis 1:1';

export default {
  appVersion: {
    'is three numbers': {
      run: () => /^\d+\.\d+\.\d+$/.test(appVersion()),
      gives: true,
    },
  },

  appWindow: {
    'follows the theme': {
      run: ({isWindowDark}) =>
        [
          {dark: true, colors: darkColors},
          {dark: false, colors: lightColors},
        ].map((theme) => [matchWindow(theme, 'ko'), isWindowDark()]),
      // An effect returns what it gives, so that must be nothing.
      gives: [
        [undefined, true],
        [undefined, false],
      ],
    },
  },

  connection: {
    'tells of each return, until it is stopped': {
      run({setConnected}) {
        let returns = 0;
        const stop = onReconnect(() => returns++);
        const counts = [false, true, false, true].map((isConnected) => {
          setConnected(isConnected);
          return returns;
        });
        stop();
        [false, true].forEach(setConnected);
        return [...counts, returns];
      },
      gives: [0, 1, 1, 2, 2],
    },
  },

  exportFile: {
    'offers the file by its name, until it is discarded': {
      async run({readExport}) {
        await exportFile.discardExportFile();
        await exportFile.offerExportFile('mine.json', '{"title":"감사"}');
        const offered = await readExport();
        await exportFile.discardExportFile();
        return [offered, await readExport().catch(() => 'gone')];
      },
      gives: [['mine.json', '{"title":"감사"}'], 'gone'],
    },
  },

  notifications: {
    'takes reminders and a listener, and names its permission': {
      async run() {
        const states = ['granted', 'denied', 'undecided'];
        const wording = {channelName: 'Reminders', title: 'Pray', body: 'Now'};
        const list = [{id: 'a', time: '07:30', weekdays: [1], enabled: true}];
        notifications.registerReminders();
        return [
          typeof notifications.remindersAreSupported,
          states.includes(await notifications.notificationPermission()),
          states.includes(await notifications.askNotificationPermission()),
          await outcomeOf(notifications.scheduleReminders(list, wording)),
          typeof notifications.onReminderOpened(() => {}),
        ];
      },
      gives: ['boolean', true, true, 'accepted', 'function'],
    },
  },

  pictures: {
    'gives an address for a kept picture': {
      async run({picture, readAddress}) {
        await keepPictures([picture.url]);
        const text = await readAddress(await pictureAddress(picture.url));
        return text.slice(0, 4);
      },
      gives: '<svg',
    },
  },

  serverAddress: {
    'is an origin with no slash at its end': {
      run: () => new URL(serverAddress).origin === serverAddress,
      gives: true,
    },
  },

  sharing: {
    'copies text unchanged': {
      run: ({readClipboard}) => copyText(VERSE).then(readClipboard),
      gives: VERSE,
    },
    'shares text, and takes a closed sheet for no failure': {
      run: async ({readShared}) => [await shareText(VERSE), readShared()],
      gives: [true, VERSE],
    },
  },

  storageAccess: {
    'reports nothing while the storage is ours': {
      async run() {
        const problems = [];
        watchStorageAccess((code) => problems.push(code));
        await (await openDatabase('access.db')).close();
        return problems;
      },
      gives: [],
    },
  },

  timePicker: {
    'shows a time and gives the chosen one, both as HH:mm': {
      async run({pickTime, show}) {
        const chosen = [];
        let openDialog;
        await show(
          <TimePicker
            label="Time"
            locale="en"
            onChange={(time) => chosen.push(time)}
            renderButton={(open) => {
              openDialog = open;
            }}
            value="07:30"
          />,
        );
        return [await pickTime('21:05', openDialog), chosen];
      },
      gives: ['07:30', ['21:05']],
    },
  },

  widgets: {
    'takes the coming days': {
      run() {
        registerWidgets();
        const day = {date: '2027-01-01', reference: 'Genesis 1:1', text: VERSE};
        return outcomeOf(publishWidgetDays([{...day, link: '/bible/krv/1/1'}]));
      },
      gives: 'accepted',
    },
  },
};
