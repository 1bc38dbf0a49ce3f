import useStrings from '../hooks/useStrings';
import SheetPopup from '../popups/SheetPopup';
import TranslationList from './TranslationList';
import TranslationRow from './TranslationRow';

export default function TranslationPopup(props) {
  const {chosenId, onChoose, onClose, title, visible} = props;
  const {t} = useStrings();
  const choose = (id) => {
    onClose();
    onChoose(id);
  };

  return (
    <SheetPopup
      onClose={onClose}
      title={title ?? t('common.translation')}
      visible={visible}>
      <TranslationList
        renderRow={(translation) => (
          <TranslationRow
            chosen={translation.id === chosenId}
            key={translation.id}
            onChoose={choose}
            translation={translation}
          />
        )}
      />
    </SheetPopup>
  );
}
