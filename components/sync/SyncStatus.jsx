import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {selectIsSignedIn} from '../../data/store/session';
import {
  selectSyncPhase,
  selectSyncProblem,
  selectUnsyncedCount,
} from '../../data/store/sync/records';
import {syncRequested} from '../../data/store/sync/saga';
import {SPACING, TOUCH_TARGET} from '../../styles/metrics';
import IconAction from '../buttons/IconAction';
import useStrings, {errorKey} from '../hooks/useStrings';
import Caption from '../text/Caption';
import Glyph from '../text/Glyph';

const pageId = 'syncStatus';

/** One quiet line on where the signed-in user's edits stand. */
export default function SyncStatus() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const {t} = useStrings();
  const isSignedIn = useSelector(selectIsSignedIn);
  const phase = useSelector(selectSyncPhase);
  const problem = useSelector(selectSyncProblem);
  const count = useSelector(selectUnsyncedCount);

  if (!isSignedIn) {
    return null;
  }
  let [icon, message] = ['cloud-sync-outline', t(`${pageId}.syncing`)];
  if (phase === 'failed') {
    icon = 'cloud-off-outline';
    message = [
      count > 0 && t(`${pageId}.waiting`, {count}),
      t(problem === 'offline' ? `${pageId}.offline` : errorKey(problem)),
    ]
      .filter(Boolean)
      .join(' · ');
  } else if (phase === 'synced' && count === 0) {
    [icon, message] = ['cloud-check-outline', t(`${pageId}.synced`)];
  }

  return (
    <View style={styles.line} testID={pageId}>
      <Glyph color={colors.softInk} name={icon} size={18} />
      <Caption style={styles.message}>{message}</Caption>
      <IconAction
        icon="refresh"
        label={t(`${pageId}.syncNow`)}
        onPress={() => dispatch(syncRequested())}
        size={20}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING * 0.8,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING / 2,
  },
  message: {flex: 1, minWidth: 0},
});
