import {useState} from 'react';
import {Platform, StyleSheet, TextInput, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import Caption from '../text/Caption';

/**
 * A text input with its label above, and its error or hint below. Unlike
 * Paper's, it grows with the text size. `right` is a control at its end.
 */
export default function LabelledField(props) {
  const {contentStyle, error, hint, label, onBlur, right, ...rest} = props;
  const {colors, fonts} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {fontFamily, fontSize, lineHeight} = fonts.bodyLarge;
  const restingColor = isFocused ? colors.accent : colors.border;
  const borderColor = error ? colors.danger : restingColor;
  const frame = {
    backgroundColor: colors.card,
    borderColor,
    ...(isFocused && {boxShadow: `0 0 0 1px ${borderColor}`}),
  };

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="titleSmall">
        {label}
      </Text>
      <View style={[styles.frame, frame]}>
        <TextInput
          aria-invalid={Boolean(error)}
          aria-label={label}
          cursorColor={colors.accent}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          onFocus={() => setIsFocused(true)}
          placeholderTextColor={colors.softInk}
          underlineColorAndroid="transparent"
          {...rest}
          style={[
            styles.input,
            {color: colors.ink, fontFamily, fontSize},
            rest.multiline && [styles.multiline, {lineHeight}],
            contentStyle,
          ]}
        />
        {right}
      </View>
      {error ? (
        <Caption role="alert" style={{color: colors.danger}}>
          {error}
        </Caption>
      ) : (
        hint && <Caption>{hint}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING / 2},
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    flexDirection: 'row',
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET + 4,
    minWidth: 0,
    paddingHorizontal: SPACING * 1.4,
    paddingVertical: SPACING,
    // The frame shows the focus, and a text area grows as it does on phones.
    ...(Platform.OS === 'web' && {
      outlineStyle: 'none',
      fieldSizing: 'content',
    }),
  },
  multiline: {minHeight: 110, textAlignVertical: 'top'},
});
