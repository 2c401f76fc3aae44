import { createNotifications } from './notifications';

let mockScheduledRequest = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => (mockScheduledRequest = request),
  cancelScheduledNotificationAsync: async () => (mockScheduledRequest = null),
}));

const deadline = Date.now() + 3_600_000;

test('the notification plays the chosen sound at the deadline', async () => {
  await createNotifications().scheduleTimeUp(deadline, 'harp');

  expect(mockScheduledRequest).toMatchObject({ content: { sound: 'harp.wav' }, trigger: { date: deadline } });
});

test('a cancellation does not overtake the schedule before it', async () => {
  const notifications = createNotifications();

  await Promise.all([notifications.scheduleTimeUp(deadline, 'harp'), notifications.cancelTimeUp()]);

  expect(mockScheduledRequest).toBeNull();
});
