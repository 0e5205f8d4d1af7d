import { act, renderHook } from '@testing-library/react-native';

import { useTimedQuestion } from './useTimedQuestion';

function startQuestion() {
  const onAnswer = jest.fn();
  const { result } = renderHook(() => useTimedQuestion('question', true, onAnswer));
  return {
    selectOption: (index: number) => act(() => result.current.selectOption(index)),
    collectAnswers: () => {
      act(() => jest.runOnlyPendingTimers());
      act(() => jest.runOnlyPendingTimers());
      return onAnswer.mock.calls.flat();
    },
  };
}

/** Moves the clock and runs no timer, as happens while the app is in the background. */
function shiftClock(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

test('an answer has the seconds that the timer showed', () => {
  const { selectOption, collectAnswers } = startQuestion();
  shiftClock(8.4);

  selectOption(2);

  expect(collectAnswers()).toEqual([
    { questionId: 'question', selectedIndex: 2, remainingSec: 22 },
  ]);
});

test('the time runs out while the app is in the background', () => {
  const { collectAnswers } = startQuestion();

  shiftClock(31);

  expect(collectAnswers()).toMatchObject([{ selectedIndex: null, remainingSec: 0 }]);
});

test('a selection after the deadline is a timeout', () => {
  const { selectOption, collectAnswers } = startQuestion();
  shiftClock(31);

  selectOption(2);

  expect(collectAnswers()).toMatchObject([{ selectedIndex: null, remainingSec: 0 }]);
});

test('a second selection is ignored', () => {
  const { selectOption, collectAnswers } = startQuestion();

  selectOption(0);
  selectOption(1);

  expect(collectAnswers()).toMatchObject([{ selectedIndex: 0 }]);
});

test('a clock that is set back leaves at most 30 seconds', () => {
  const { selectOption, collectAnswers } = startQuestion();
  shiftClock(-3600);

  selectOption(0);

  expect(collectAnswers()).toMatchObject([{ remainingSec: 30 }]);
});
