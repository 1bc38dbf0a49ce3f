import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';

import {SPACING} from '../../styles/metrics';
import useIsCramped from '../hooks/useIsCramped';
import Caption from '../text/Caption';
import Glyph from '../text/Glyph';

/**
 * A full-width row with an icon and a chevron. `trailing` replaces the
 * chevron; `action` is a control of its own beside the row.
 */
export default function ListRow(props) {
  const {
    action,
    color,
    detail,
    icon,
    lang,
    onPress,
    title,
    titleLines,
    trailing,
    ...rest
  } = props;
  const {colors} = useTheme();
  const isCramped = useIsCramped();
  const chevron = onPress && !action && !isCramped && (
    <Glyph name="chevron-right" />
  );
  const content = (
    <View style={[styles.content, isCramped && styles.cramped]}>
      {icon && <Glyph color={color} name={icon} />}
      <View style={styles.texts}>
        <Text
          lang={lang}
          numberOfLines={titleLines}
          style={color && {color}}
          variant="bodyLarge">
          {title}
        </Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {trailing ?? chevron}
    </View>
  );

  return (
    <View style={[styles.row, {borderColor: colors.divider}]}>
      <View style={styles.texts}>
        {onPress ? (
          <TouchableRipple onPress={onPress} role="button" {...rest}>
            {content}
          </TouchableRipple>
        ) : (
          content
        )}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {flexDirection: 'row', paddingRight: SPACING / 2},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING * 1.5,
    minHeight: 56,
    paddingHorizontal: SPACING * 1.5,
    paddingVertical: SPACING * 0.8,
  },
  cramped: {gap: SPACING, paddingHorizontal: SPACING},
  row: {
    alignItems: 'center',
    borderTopWidth: 1,
    flexDirection: 'row',
    marginTop: -1,
  },
  texts: {flex: 1},
});
