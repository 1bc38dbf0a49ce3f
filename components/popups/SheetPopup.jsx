import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import Modal from 'react-native-modal';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RADIUS, SPACING, column} from '../../styles/metrics';
import IconAction from '../buttons/IconAction';
import useEscapeKey from '../hooks/useEscapeKey';
import useHasBeen from '../hooks/useHasBeen';
import useSideInsets from '../hooks/useSideInsets';
import useStrings from '../hooks/useStrings';
import Headline from '../layout/Headline';
import {keyboardScrolling} from '../layout/keyboardScrolling';
import {slideTime} from './slideTime';
import {SheetToast} from './ToastPopup';

function Sheet(props) {
  const {
    children,
    inline,
    onClose,
    onHeight,
    onHidden,
    testID,
    title,
    visible,
  } = props;
  const {colors} = useTheme();
  const {t} = useStrings();
  const {bottom} = useSafeAreaInsets();
  const sides = useSideInsets();
  // A modal that covers the screen hears the key by itself.
  useEscapeKey(inline && visible && onClose);
  const slideMs = slideTime();
  const surface = {
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
    maxHeight: inline ? '60%' : '88%',
    paddingBottom: inline ? 0 : bottom,
  };

  return (
    <Modal
      animationInTiming={slideMs}
      animationOutTiming={slideMs}
      aria-label={inline ? undefined : title}
      backdropOpacity={0.45}
      backdropTransitionInTiming={slideMs}
      backdropTransitionOutTiming={slideMs}
      coverScreen={!inline}
      hasBackdrop={!inline}
      isVisible={visible}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      onModalHide={onHidden}
      style={styles.modal}>
      {/* The modal's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.aboveKeyboard, !inline && sides]}>
        <View
          onLayout={
            onHeight && (({nativeEvent}) => onHeight(nativeEvent.layout.height))
          }
          style={[styles.sheet, surface]}
          testID={testID}>
          <View style={styles.head}>
            <Headline style={styles.title} variant="titleMedium">
              {title}
            </Headline>
            <IconAction
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {visible && !inline && <SheetToast />}
          <ScrollView
            {...keyboardScrolling}
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A sheet from the bottom edge. Open the next sheet from `onHidden`: iOS shows
 * one at a time. An `inline` sheet leaves the screen behind it usable.
 */
export default function SheetPopup(props) {
  // Even a closed modal is slow to draw, and most are never opened.
  return useHasBeen(props.visible) && <Sheet {...props} />;
}

const styles = StyleSheet.create({
  aboveKeyboard: {
    flex: 1,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  body: {gap: SPACING, padding: SPACING * 1.5, paddingTop: 2},
  head: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: SPACING / 2,
    paddingLeft: SPACING * 1.5,
  },
  modal: {margin: 0},
  sheet: {
    ...column,
    borderTopLeftRadius: RADIUS * 1.5,
    borderTopRightRadius: RADIUS * 1.5,
  },
  title: {flex: 1, fontWeight: '700', minWidth: 0},
});
