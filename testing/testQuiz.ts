import type { QuizAnswer, QuizResult, QuizSet } from '@/src/api/generated/sdk';

const SET_ID = '00000000-0000-4000-8000-000000000100';

export const TEST_QUIZ_SET: QuizSet = {
  id: SET_ID,
  title: 'Трудовые права',
  description: 'Зарплата и отпуск',
  questions: Array.from({ length: 10 }, (_, index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    setId: SET_ID,
    text: `Вопрос ${index + 1}`,
    options: ['Да', 'Нет'],
  })),
};

/** The first question timed out, and the others are right. */
export const TEST_ANSWERS: QuizAnswer[] = TEST_QUIZ_SET.questions.map(({ id }, index) => ({
  questionId: id,
  selectedIndex: index === 0 ? null : 0,
  remainingSec: index === 0 ? 0 : 3,
}));

export const TEST_GUEST_RESULT: QuizResult = {
  setId: SET_ID,
  score: 99,
  correctCount: 9,
  timeBonus: 9,
  durationSec: 273,
  at: '2027-03-10T09:00:00Z',
  review: TEST_QUIZ_SET.questions.map(({ id }, index) => ({
    questionId: id,
    correctIndex: 0,
    isCorrect: index > 0,
    explanation: `Пояснение ${index + 1}`,
  })),
};
