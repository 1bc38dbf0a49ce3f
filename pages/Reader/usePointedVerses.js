import {useEffect, useState} from 'react';

const POINTING_MS = 3000;

/** The numbers of the verses that a reference asked for, for a moment. */
export default function usePointedVerses(verses) {
  const [isOver, setIsOver] = useState(!verses);

  useEffect(() => {
    const timer = setTimeout(() => setIsOver(true), POINTING_MS);
    return () => clearTimeout(timer);
  }, []);

  return isOver || !verses ? [] : verses.map(({verse}) => verse);
}
