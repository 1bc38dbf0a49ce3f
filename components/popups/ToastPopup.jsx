import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import {
  selectIsUnderSheet,
  selectToast,
  sheetClosed,
  sheetOpened,
  toastDismissed,
} from '../../data/store/appStatus';
import {column} from '../../styles/metrics';
import useStrings from '../hooks/useStrings';

const NOTICE_MS = 2000;
const ERROR_MS = 6000;

function Toast(props) {
  const {style} = props;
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
        wrapperStyle={style}>
        {t(toast.key)}
      </Snackbar>
    )
  );
}

/** Takes the toast into an open sheet, which would otherwise cover it. */
export function SheetToast() {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(sheetOpened());
    return () => {
      dispatch(sheetClosed());
    };
  }, [dispatch]);
  return <Toast style={styles.inSheet} />;
}

export default function ToastPopup() {
  return !useSelector(selectIsUnderSheet) && <Toast style={styles.aboveTabs} />;
}

const styles = StyleSheet.create({
  aboveTabs: {...column, bottom: 64, pointerEvents: 'none'},
  inSheet: {paddingBottom: 0, paddingHorizontal: 0, position: 'relative'},
});
