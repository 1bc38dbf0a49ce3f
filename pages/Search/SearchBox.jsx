import {use, useCallback} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {TypingContext} from './SearchState';

export default function SearchBox() {
  const {onChange, onSubmit, typed} = use(TypingContext);
  const {colors, fonts} = useTheme();
  const {t} = useStrings();
  const clear = useCallback(() => onChange(''), [onChange]);

  return (
    <View style={[styles.box, {backgroundColor: colors.card}]}>
      <TextInput
        aria-label={t('searchPage.title')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        placeholder={t('searchPage.placeholder')}
        placeholderTextColor={colors.softInk}
        role="searchbox"
        style={[
          styles.input,
          {
            color: colors.ink,
            fontSize: fonts.bodyLarge.fontSize,
            outlineColor: colors.accent,
          },
        ]}
        value={typed}
      />
      {typed !== '' && (
        <IconAction
          icon="close"
          label={t('searchPage.clear')}
          onPress={clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: RADIUS, flex: 1, flexDirection: 'row', margin: 5},
  input: {
    borderRadius: RADIUS,
    flex: 1,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingHorizontal: SPACING,
  },
});
