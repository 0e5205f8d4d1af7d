import type { PushMessage } from '@/src/services';

export const TEST_PUSH_MESSAGE: PushMessage = {
  id: 'test-message',
  title: 'Отклик',
  body: 'Тестовое уведомление',
  data: {},
};
