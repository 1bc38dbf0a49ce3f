import ListRow from './ListRow';

export default function ChoiceRow(props) {
  const {chosen, ...rowProps} = props;
  return (
    <ListRow
      aria-checked={chosen}
      icon={chosen ? 'radiobox-marked' : 'radiobox-blank'}
      role="radio"
      trailing={false}
      {...rowProps}
    />
  );
}
