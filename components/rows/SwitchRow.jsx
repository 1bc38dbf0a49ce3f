import {useTheme} from 'react-native-paper';

import Glyph from '../text/Glyph';
import ListRow from './ListRow';

/** The whole row is the switch, so that it is easy to hit. */
export default function SwitchRow(props) {
  const {onChange, value, ...rowProps} = props;
  const {colors} = useTheme();
  return (
    <ListRow
      aria-checked={value}
      onPress={() => onChange(!value)}
      role="switch"
      trailing={
        <Glyph
          color={value ? colors.accent : colors.border}
          name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
          size={44}
        />
      }
      {...rowProps}
    />
  );
}
