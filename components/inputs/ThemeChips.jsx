import {useDispatch, useSelector} from 'react-redux';

import {
  THEMES,
  selectSettings,
  settingsChanged,
} from '../../data/store/settings';
import useStrings from '../hooks/useStrings';
import ChoiceChips from './ChoiceChips';

export default function ThemeChips() {
  const dispatch = useDispatch();
  const {theme} = useSelector(selectSettings);
  const {t} = useStrings();
  return (
    <ChoiceChips
      label={t('morePage.theme')}
      onChange={(value) => dispatch(settingsChanged({theme: value}))}
      options={THEMES.map((value) => ({value, label: t(`themes.${value}`)}))}
      value={theme}
    />
  );
}
