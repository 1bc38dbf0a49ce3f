import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';

import {fromWire} from '../../logic/references/wire';
import useOpenPassage from '../hooks/useOpenPassage';
import {inlineControl} from './inlineControl';
import SerifText from './SerifText';

/** A line must not end on the "1" of "1 Peter". */
const keptWithBook = (label) => label.replace(/^(\d) /, '$1\u00a0');

/** Prose as `[{text, reference?}]`, whose references open the reader. */
export default function LinkedProse(props) {
  const {parts, translationId, ...textProps} = props;
  const openPassage = useOpenPassage();
  const {colors} = useTheme();

  return (
    <SerifText {...textProps}>
      {parts.map(({reference, text}, index) =>
        reference ? (
          <Text
            {...inlineControl('link', text, () =>
              openPassage(fromWire(reference), translationId),
            )}
            key={index}
            style={[styles.link, {color: colors.link}]}>
            {keptWithBook(text)}
          </Text>
        ) : (
          text
        ),
      )}
    </SerifText>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
