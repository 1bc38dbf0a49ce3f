import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import ScriptChips from '../../components/bibles/ScriptChips';
import IconAction from '../../components/buttons/IconAction';
import useStrings from '../../components/hooks/useStrings';
import ThemeChips from '../../components/inputs/ThemeChips';
import SheetPopup from '../../components/popups/SheetPopup';
import {
  TEXT_SCALES,
  selectSettings,
  settingsChanged,
} from '../../data/store/settings';
import {findTranslation, inScript} from '../../logic/bible/translations';

const pageId = 'readerPage';

function SizeStepper() {
  const dispatch = useDispatch();
  const {textScale} = useSelector(selectSettings);
  const {t} = useStrings();
  const stepProps = (step) => {
    const next = TEXT_SCALES[TEXT_SCALES.indexOf(textScale) + step];
    return {
      disabled: !next,
      onPress: () => dispatch(settingsChanged({textScale: next})),
      size: 30,
    };
  };

  return (
    <View style={styles.stepper}>
      <IconAction
        icon="format-font-size-decrease"
        label={t(`${pageId}.smaller`)}
        {...stepProps(-1)}
      />
      <Text aria-live="polite" variant="titleMedium">
        {`${Math.round(textScale * 100)}%`}
      </Text>
      <IconAction
        icon="format-font-size-increase"
        label={t(`${pageId}.larger`)}
        {...stepProps(1)}
      />
    </View>
  );
}

export default function TextSettingsPopup(props) {
  const {onClose, onSwitch, translationId, visible} = props;
  const {t} = useStrings();
  const {language, script} = findTranslation(translationId);

  return (
    <SheetPopup
      onClose={onClose}
      title={t(`${pageId}.textSettings`)}
      visible={visible}>
      <SizeStepper />
      <ThemeChips />
      {language === 'zh' && (
        <ScriptChips
          onChange={(chosen) => onSwitch(inScript(translationId, chosen))}
          value={script}
        />
      )}
    </SheetPopup>
  );
}

const styles = StyleSheet.create({
  stepper: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
});
