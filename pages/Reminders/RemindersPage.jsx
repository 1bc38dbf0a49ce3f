import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import ActionButton from '../../components/buttons/ActionButton';
import useAttempt from '../../components/hooks/useAttempt';
import useStrings from '../../components/hooks/useStrings';
import Page from '../../components/layout/Page';
import SurfaceCard from '../../components/layout/SurfaceCard';
import SheetPopup from '../../components/popups/SheetPopup';
import EmptyState from '../../components/states/EmptyState';
import NoticeBanner from '../../components/states/NoticeBanner';
import Caption from '../../components/text/Caption';
import {
  openNotificationSettings,
  remindersAreSupported,
} from '../../data/device/notifications';
import {
  reminderRemoved,
  reminderSaved,
  selectNotificationPermission,
  selectReminders,
} from '../../data/store/daily/reminders';
import {MAX_REMINDERS} from '../../logic/reminders/reminder';
import ReminderForm from './ReminderForm';
import ReminderRow from './ReminderRow';
import {EVERY_DAY} from './wording';

const pageId = 'remindersPage';
const NEW_REMINDER = {time: '08:00', weekdays: EVERY_DAY, enabled: true};

export default function RemindersPage() {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const reminders = useSelector(selectReminders);
  const isDenied = useSelector(selectNotificationPermission) === 'denied';
  const {t} = useStrings();
  // `opening` counts up, so that each opening starts a new form.
  const [editor, setEditor] = useState({reminder: NEW_REMINDER, opening: 0});

  const browserNote = t(`${pageId}.browser`);

  const edit = (reminder) =>
    setEditor({reminder, opening: editor.opening + 1, isOpen: true});
  const close = () => setEditor({...editor, isOpen: false});
  const finish = (action) => {
    // The sheet can still be pressed while it slides away.
    if (editor.isOpen) {
      dispatch(action);
      close();
    }
  };

  return (
    <Page testID={pageId}>
      {isDenied && (
        <NoticeBanner
          icon="bell-off-outline"
          message={t(`${pageId}.denied`)}
          testID={`${pageId}.permissionBanner`}>
          {remindersAreSupported && (
            <ActionButton
              label={t(`${pageId}.openSettings`)}
              look="outlined"
              onPress={() => attempt(openNotificationSettings)}
            />
          )}
        </NoticeBanner>
      )}
      {!remindersAreSupported &&
        (isDenied ? (
          <Caption>{browserNote}</Caption>
        ) : (
          <NoticeBanner message={browserNote} />
        ))}
      {reminders.length > 0 ? (
        <SurfaceCard flush>
          {reminders.map((reminder) => (
            <ReminderRow
              canFire={remindersAreSupported && !isDenied}
              key={reminder.id}
              onPress={() => edit(reminder)}
              reminder={reminder}
            />
          ))}
        </SurfaceCard>
      ) : (
        <EmptyState icon="bell-outline" message={t(`${pageId}.empty`)} />
      )}
      {reminders.length < MAX_REMINDERS ? (
        <ActionButton
          icon="plus"
          label={t(`${pageId}.add`)}
          onPress={() => edit(NEW_REMINDER)}
        />
      ) : (
        <Caption>{t(`${pageId}.full`, {limit: MAX_REMINDERS})}</Caption>
      )}
      <SheetPopup
        onClose={close}
        title={t(`${pageId}.${editor.reminder.id ? 'edit' : 'add'}`)}
        visible={Boolean(editor.isOpen)}>
        <ReminderForm
          key={editor.opening}
          onDelete={() => finish(reminderRemoved(editor.reminder.id))}
          onSave={(draft) => finish(reminderSaved(draft))}
          reminder={editor.reminder}
        />
      </SheetPopup>
    </Page>
  );
}
