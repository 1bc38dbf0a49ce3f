import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {selectToast, toastDismissed} from '../../data/store/appStatus';
import {column} from '../../styles/metrics';
import useStrings from '../hooks/useStrings';

const NOTICE_MS = 2000;
const ERROR_MS = 6000;

export default function ToastPopup() {
  const toast = useSelector(selectToast);
  const dispatch = useDispatch();
  const {t} = useStrings();

  return (
    toast && (
      <Snackbar
        duration={toast.key.startsWith('errors.') ? ERROR_MS : NOTICE_MS}
        key={toast.key}
        onDismiss={() => dispatch(toastDismissed())}
        visible
        wrapperStyle={styles.aboveTabs}>
        {t(toast.key)}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  aboveTabs: {...column, bottom: 64, pointerEvents: 'none'},
});
