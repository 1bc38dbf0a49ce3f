import useStrings from '../hooks/useStrings';
import Caption from '../text/Caption';

export default function AiDisclaimer() {
  const {t} = useStrings();
  return <Caption testID="disclaimer">{t('ai.disclaimer')}</Caption>;
}
