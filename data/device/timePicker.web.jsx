import {RADIUS, SPACING} from '../../styles/metrics';

/** The browser's own field. A time that is partly typed gives ''. */
export default function TimePicker(props) {
  const {label, onChange, value} = props;
  return (
    <input
      aria-label={label}
      defaultValue={value}
      onChange={({target}) => onChange(target.value)}
      style={fieldStyle}
      type="time"
    />
  );
}

const fieldStyle = {
  alignSelf: 'center',
  background: 'none',
  border: '1px solid GrayText',
  borderRadius: RADIUS,
  boxSizing: 'border-box',
  // The field can't wrap, so its text stops growing where the window ends.
  font: 'min(1.5rem, 10vw) system-ui, sans-serif',
  maxWidth: '100%',
  padding: SPACING,
};
