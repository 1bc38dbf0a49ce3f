import EntryList from './EntryList';
import OwnerOnly from './OwnerOnly';

export default function JournalPage() {
  return (
    <OwnerOnly>
      <EntryList />
    </OwnerOnly>
  );
}
