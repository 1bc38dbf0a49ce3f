import useStrings from '../../components/hooks/useStrings';
import Caption from '../../components/text/Caption';
import {churchEntitlement, isEntitled} from '../../logic/access/entitlement';
import {localMoment} from '../../logic/localization/formats';

/** Says when a church's plan ends, or ended. */
export default function PlanEnd(props) {
  const {activeUntil} = props;
  const {t, locale} = useStrings();
  const isActive = isEntitled(churchEntitlement(activeUntil), new Date());
  return (
    <Caption>
      {t(`churchPage.${isActive ? 'activeUntil' : 'endedOn'}`, {
        date: localMoment(activeUntil, locale).format('LL'),
      })}
    </Caption>
  );
}
