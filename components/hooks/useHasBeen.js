import {useState} from 'react';

/** Whether `condition` holds now, or has in any earlier render. */
export default function useHasBeen(condition) {
  const [hasBeen, setHasBeen] = useState(condition);
  if (condition && !hasBeen) {
    setHasBeen(true);
  }
  return hasBeen;
}
