import { useEffect, useState } from 'react';

import { normalizeSingleLineText } from '@/src/utils/text';

const TYPING_DELAY_MS = 300;

export interface SearchText {
  /** The field's content. */
  text: string;
  /** The text to search for. It follows `text` after a pause in typing. */
  query: string;
  typeText: (text: string) => void;
  /** Sets both with no delay. */
  submitText: (text: string) => void;
}

export function useSearchText(initialText: string): SearchText {
  const [text, setText] = useState(initialText);
  const [settledText, setSettledText] = useState(initialText);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  function submitText(submittedText: string): void {
    setText(submittedText);
    setSettledText(submittedText);
  }

  return {
    text,
    query: normalizeSingleLineText(settledText),
    typeText: (typedText) => (typedText === '' ? submitText('') : setText(typedText)),
    submitText,
  };
}
