import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING, column} from '../../styles/metrics';
import IconAction from '../buttons/IconAction';
import useStrings from '../hooks/useStrings';
import Headline from './Headline';

/** The sage bar. It grows with its text, unlike the navigator's own. */
export default function PageHeader(props) {
  const {children, onBack, title} = props;
  const {colors} = useTheme();
  const {t} = useStrings();
  const {top} = useSafeAreaInsets();

  return (
    <View style={{backgroundColor: colors.bar, paddingTop: top}}>
      <View style={styles.row}>
        {onBack && (
          <IconAction
            color={colors.ink}
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {title !== undefined && (
          <Headline level={1} style={styles.title}>
            {title}
          </Headline>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...column,
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: SPACING / 2,
  },
  title: {flex: 1, fontWeight: '600', minWidth: 0, padding: SPACING},
});
