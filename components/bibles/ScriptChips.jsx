import {SCRIPTS} from '../../data/store/settings';
import useStrings from '../hooks/useStrings';
import ChoiceChips from '../inputs/ChoiceChips';

export default function ScriptChips(props) {
  const {t} = useStrings();
  return (
    <ChoiceChips
      label={t('morePage.script')}
      options={SCRIPTS.map((value) => ({value, label: t(`scripts.${value}`)}))}
      {...props}
    />
  );
}
