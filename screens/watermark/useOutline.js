import { useEffect, useState } from 'react';
import { outlineMark } from '../../jobs/watermark/outlineMark';
import { UserError } from '../../lib/errors';
import { markTextProblem } from '../../lib/watermark/markText';

/** The shapes of a mark's text, the last until the next are ready, and any `problem` that rules it out. */
export function useOutline(text) {
  const [{ outline, error }, setOutcome] = useState({});
  useEffect(() => {
    let isWanted = true;
    outlineMark(text).then(
      (found) => isWanted && setOutcome({ outline: found }),
      (failure) => isWanted && setOutcome({ error: failure }),
    );
    return () => {
      isWanted = false;
    };
  }, [text]);
  return { outline, problem: markTextProblem(text) ?? (error instanceof UserError ? error.message : null) };
}
