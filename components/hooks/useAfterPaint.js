import {useEffect} from 'react';

/** Runs `work` (from useCallback) once the frame that it came with is shown. */
export default function useAfterPaint(work) {
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(work);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [work]);
}
