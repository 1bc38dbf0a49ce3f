import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

import ActionButton from '../buttons/ActionButton';
import WrapRow from '../layout/WrapRow';

/** One choice among a few `options`, each `{value, label, icon?}`. */
export default function ChoiceChips(props) {
  const {label, onChange, options, value} = props;
  const {colors} = useTheme();

  return (
    <WrapRow aria-label={label} role="radiogroup">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <ActionButton
            aria-checked={chosen}
            icon={option.icon}
            key={option.value}
            label={option.label}
            look={chosen ? 'chosen' : 'outlined'}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[styles.chip, !chosen && {backgroundColor: colors.card}]}
          />
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  chip: {flexGrow: 1},
});
