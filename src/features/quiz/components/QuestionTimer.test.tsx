import { act, render, screen } from '@testing-library/react-native';

import { QUESTION_DURATION_SEC } from '../rules/answer';
import { QuestionTimer } from './QuestionTimer';

jest.unmock('react-native-circular-progress-indicator');

// The ring's library calls `createAnimatedPropAdapter`, which Reanimated has deprecated. This test
// runs both libraries, and fails on the upgrade that removes the function.
test('the ring is half empty when half the time remains', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  render(<QuestionTimer remainingSec={QUESTION_DURATION_SEC / 2} />);

  act(() => jest.advanceTimersByTime(1000));

  const { props } = screen.root.find((node) => node.props.jestAnimatedProps !== undefined);
  expect(props.jestAnimatedProps.value.strokeDashoffset).toBeCloseTo(props.strokeDasharray / 2);
});
