import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderHeightContext} from '@react-navigation/elements';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING, column} from '../../styles/metrics';
import {keyboardScrolling} from './keyboardScrolling';

/** A screen's body. Set `scrolls={false}` when it holds a list of its own. */
export default function Page(props) {
  const {children, footer, scrolls = true, scrollRef, testID} = props;
  const {colors} = useTheme();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const {bottom} = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      role="main"
      style={[styles.fill, {backgroundColor: colors.page}]}
      testID={testID}>
      {scrolls ? (
        <ScrollView
          {...keyboardScrolling}
          contentContainerStyle={pageContent}
          keyboardShouldPersistTaps="handled"
          ref={scrollRef}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {!isAboveTabs && <View style={{height: bottom}} testID="homeBarRoom" />}
    </KeyboardAvoidingView>
  );
}

/** The content style of a page, for a list that scrolls by itself. */
export const pageContent = {
  ...column,
  gap: SPACING,
  padding: SPACING,
  paddingBottom: SPACING * 2,
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  footer: {...column, gap: SPACING, padding: SPACING},
});
