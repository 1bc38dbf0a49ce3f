import {StyleSheet, View} from 'react-native';
import {Text, TextInput, useTheme} from 'react-native-paper';

import {SPACING} from '../../styles/metrics';
import Caption from '../text/Caption';

/** A text input with its label above, and its error or hint below. */
export default function LabelledField(props) {
  const {error, hint, label, multiline, ...inputProps} = props;
  const {colors} = useTheme();

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="titleSmall">
        {label}
      </Text>
      <TextInput
        aria-invalid={Boolean(error)}
        aria-label={label}
        contentStyle={multiline && styles.multiline}
        error={Boolean(error)}
        mode="outlined"
        multiline={multiline}
        placeholderTextColor={colors.softInk}
        {...inputProps}
      />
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
  multiline: {minHeight: 110, paddingBottom: SPACING, paddingTop: SPACING},
});
