import {PixelRatio} from 'react-native';
import {FlexWidget, TextWidget} from 'react-native-android-widget';
import app from '../../app.json';
import {darkColors, lightColors} from '../../styles/colors';

const PADDING = 14;
const REFERENCE_HEIGHT = 22;
const LINE_HEIGHT = 21;

/** A widget is a picture and can't scroll, so a long verse ends in "…". */
function linesThatFit(height) {
  const room = (height - 2 * PADDING) / PixelRatio.getFontScale();
  return Math.max(1, Math.floor((room - REFERENCE_HEIGHT) / LINE_HEIGHT));
}

function VerseCard({day, height, colors}) {
  const heading = day?.reference ?? app.displayName;
  return (
    <FlexWidget
      accessibilityLabel={day ? `${heading}. ${day.text}` : heading}
      clickAction={day ? 'OPEN_URI' : 'OPEN_APP'}
      clickActionData={day && {uri: day.link}}
      style={{...styles.card, backgroundColor: colors.card}}>
      <TextWidget
        text={heading}
        maxLines={1}
        truncate="END"
        style={{...styles.reference, color: colors.link}}
      />
      {day && (
        <TextWidget
          text={day.text}
          maxLines={linesThatFit(height)}
          truncate="END"
          style={{...styles.verse, color: colors.ink}}
        />
      )}
    </FlexWidget>
  );
}

/** The Android widget in both themes. With no `day`, it just opens the app. */
export function drawVerseWidget(day, {height}) {
  return {
    light: <VerseCard day={day} height={height} colors={lightColors} />,
    dark: <VerseCard day={day} height={height} colors={darkColors} />,
  };
}

// The widget library takes plain objects, not a StyleSheet.
const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'center',
    padding: PADDING,
    borderRadius: 16,
  },
  reference: {fontSize: 13, fontWeight: '600', marginBottom: 4},
  verse: {
    fontFamily: 'Literata-Regular',
    fontSize: 15,
    lineHeight: LINE_HEIGHT,
  },
};
