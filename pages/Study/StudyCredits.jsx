import {StyleSheet, View} from 'react-native';

import Caption from '../../components/text/Caption';
import {SPACING} from '../../styles/metrics';

/** Our own `note`, then the sources' credits, which are in English. */
export default function StudyCredits(props) {
  const {credits, note} = props;
  return (
    <View style={styles.credits}>
      {note && <Caption>{note}</Caption>}
      {credits.map((credit) => (
        <Caption key={credit} lang="en" variant="bodySmall">
          {credit}
        </Caption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: {gap: SPACING / 2, padding: SPACING / 2},
});
