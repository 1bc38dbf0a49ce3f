import {useCallback, useState} from 'react';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {readDrafts} from '../../data/database/drafts';
import {signOut} from '../../data/store/session';
import {selectUnsyncedCount} from '../../data/store/sync';
import {selectSyncPhase} from '../../data/store/sync/records';
import {syncRequested} from '../../data/store/sync/saga';
import ActionButton from '../buttons/ActionButton';
import useAttempt from '../hooks/useAttempt';
import useLoad from '../hooks/useLoad';
import useStrings from '../hooks/useStrings';
import SheetPopup from '../popups/SheetPopup';
import NoticeBanner from '../states/NoticeBanner';

const pageId = 'signOutPopup';

/** Tries a last sync, says what would be lost, and then clears the device. */
export default function SignOutPopup(props) {
  const {onClose, onSignedOut, visible} = props;
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const {t} = useStrings();
  const unsynced = useSelector(selectUnsyncedCount);
  const isSyncing = useSelector(selectSyncPhase) === 'syncing' && unsynced > 0;
  const [isLeaving, setIsLeaving] = useState(false);

  const {latest: drafts = [], loading} = useLoad(
    useCallback(() => {
      if (visible) {
        dispatch(syncRequested());
      }
      return visible ? readDrafts() : [];
    }, [dispatch, visible]),
  );
  const count = unsynced + drafts.length;
  const warns = count > 0 && !isSyncing;

  async function leave() {
    setIsLeaving(true);
    await attempt(() => dispatch(signOut()));
    setIsLeaving(false);
    onClose();
    onSignedOut?.();
  }

  return (
    <SheetPopup
      onClose={onClose}
      testID={pageId}
      title={t(`${pageId}.title`)}
      visible={visible}>
      <Text variant="bodyLarge">{t(`${pageId}.message`)}</Text>
      {warns && (
        <NoticeBanner
          icon="cloud-off-outline"
          message={t(`${pageId}.unsynced`, {count})}
        />
      )}
      <ActionButton
        busy={loading || isSyncing || isLeaving}
        label={t(`${pageId}.${warns ? 'confirmAnyway' : 'confirm'}`)}
        look={warns ? 'danger' : 'filled'}
        onPress={leave}
      />
      <ActionButton label={t('common.cancel')} look="text" onPress={onClose} />
    </SheetPopup>
  );
}
