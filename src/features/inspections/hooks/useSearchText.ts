import { useState } from 'react';

import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { normalizeSingleLineText } from '@/src/utils/text';

const TYPING_DELAY_MS = 300;

interface SearchText {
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
  const [debouncedText, setDebouncedText] = useDebouncedValue(text, TYPING_DELAY_MS);

  function submitText(submittedText: string): void {
    setText(submittedText);
    setDebouncedText(submittedText);
  }

  return {
    text,
    query: normalizeSingleLineText(debouncedText),
    typeText: (typedText) => (typedText === '' ? submitText('') : setText(typedText)),
    submitText,
  };
}
