import {Image} from 'expo-image';
import {useCallback, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import useLoad from '../../components/hooks/useLoad';
import Caption from '../../components/text/Caption';
import Glyph from '../../components/text/Glyph';
import {paintingUrl} from '../../data/api/daily';
import {pictureAddress} from '../../data/device/pictures';
import {column, SPACING} from '../../styles/metrics';

// Of the window's height, so that the verse shows without scrolling.
const TALLEST = 0.38;
const WALL_MARGIN = SPACING * 1.5;

function Ornament() {
  const {colors} = useTheme();
  const rule = [styles.rule, {backgroundColor: colors.onAccent}];
  return (
    <View
      style={[styles.ornament, {backgroundColor: colors.accent}]}
      testID="todayPage.ornament">
      <View style={rule} />
      <Glyph color={colors.onAccent} name="weather-sunset-up" size={48} />
      <View style={rule} />
    </View>
  );
}

/** A wide painting fills the card; an upright one hangs whole on a wall. */
function useHanging({width, height, color}) {
  const window = useWindowDimensions();
  const aspectRatio = width / height;
  const cardWidth = Math.min(window.width, column.maxWidth) - SPACING * 2;
  const tallest = window.height * TALLEST;
  const wall = {alignItems: 'center', backgroundColor: color};
  return cardWidth / aspectRatio <= tallest
    ? {wall, frame: {aspectRatio, width: '100%'}}
    : {
        wall: {...wall, padding: WALL_MARGIN},
        frame: {
          aspectRatio,
          boxShadow: '0 3px 12px rgba(0, 0, 0, 0.55)',
          height: tallest - WALL_MARGIN * 2,
        },
      };
}

function Picture(props) {
  const {day} = props;
  const url = paintingUrl(day);
  const {data: uri} = useLoad(useCallback(() => pictureAddress(url), [url]));
  const {wall, frame} = useHanging(day.paintingShape);
  // Each refresh gives a new `day`, and so another try.
  const [failedDay, setFailedDay] = useState(null);
  if (failedDay === day) {
    return <Ornament />;
  }
  return (
    <View>
      <View style={wall}>
        <View style={frame}>
          {uri && (
            <Image
              accessibilityLabel={day.paintingTitle}
              contentFit="contain"
              onError={() => setFailedDay(day)}
              source={{uri}}
              style={StyleSheet.absoluteFill}
              testID="todayPage.painting"
            />
          )}
        </View>
      </View>
      <Caption lang="en" style={styles.credit} variant="bodySmall">
        <Caption style={styles.title} variant="bodySmall">
          {day.paintingTitle}
        </Caption>
        {` · ${day.paintingCredit}`}
      </Caption>
    </View>
  );
}

export default function Painting(props) {
  const {day} = props;
  return day.paintingImageUrl ? <Picture day={day} /> : <Ornament />;
}

const styles = StyleSheet.create({
  credit: {paddingHorizontal: SPACING * 1.5, paddingTop: SPACING * 0.8},
  ornament: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING * 2,
    padding: SPACING * 3.5,
  },
  rule: {flex: 1, height: 1, opacity: 0.5},
  title: {fontStyle: 'italic'},
});
