import {Linking} from 'react-native';
import {Text} from 'react-native-paper';

import {dangerKind} from '../../logic/ask/care';
import ActionButton from '../buttons/ActionButton';
import useAttempt from '../hooks/useAttempt';
import useStrings from '../hooks/useStrings';
import NoticeBanner from '../states/NoticeBanner';

const HELPLINES = 'https://findahelpline.com';

/**
 * A kind word and where to get help, when `text` shows danger. It needs no
 * server, so no limit, consent or connection can hide it.
 */
export default function CareNotice(props) {
  const {text} = props;
  const attempt = useAttempt();
  const {t} = useStrings();
  const kind = dangerKind(text);

  return (
    kind && (
      <NoticeBanner
        icon="hand-heart-outline"
        message={t(`care.${kind}.word`)}
        testID="care">
        <Text selectable variant="bodyLarge">
          {t(`care.${kind}.lines`)}
        </Text>
        <ActionButton
          icon="open-in-new"
          label={t('care.findHelpline')}
          look="outlined"
          onPress={() => attempt(() => Linking.openURL(HELPLINES))}
        />
      </NoticeBanner>
    )
  );
}
