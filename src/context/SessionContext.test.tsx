import { useQueryClient } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';

import { useHasAccess } from '@/hooks/useHasAccess';
import { useSession } from '@/hooks/useSession';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useToday } from '@/hooks/useToday';

import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';
import { buildTeacher } from '../../test/builders';
import { createFakeServices } from '../../test/fakeServices';
import { ServicesContext } from './ServicesContext';
import { SessionProvider } from './SessionContext';

jest.useFakeTimers();

function LoadedSession({ children }) {
  return useSession().status === 'loading' ? null : children;
}

async function renderSignedInHook(useHook, teacher = buildTeacher()) {
  const server = new InMemoryServer();
  server.addTeacher(teacher);
  const services = createFakeServices(server);
  const token = server.createToken(teacher.id);
  await services.tokenStorage.saveSession({ teacherId: teacher.id, token });
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <SessionProvider>
        <LoadedSession>{children}</LoadedSession>
      </SessionProvider>
    </ServicesContext>
  );
  return { services, ...(await renderHookAsync(useHook, { wrapper })) };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test("today changes at midnight in the teacher's time zone", async () => {
  jest.setSystemTime(new Date('2025-03-03T14:59:58Z'));
  const { result } = await renderSignedInHook(useToday, buildTeacher({ timeZone: 'Asia/Tokyo' }));
  expect(result.current.localDate).toBe('2025-03-03');

  await advanceTime(2000);

  expect(result.current).toEqual({
    localDate: '2025-03-04',
    startTime: Date.parse('2025-03-03T15:00:00Z'),
  });
});

test('access ends with the trial while the app stays open', async () => {
  const trialEndsAt = new Date(Date.now() + 2000).toISOString();
  const { result } = await renderSignedInHook(useHasAccess, buildTeacher({ trialEndsAt }));
  expect(result.current).toBe(true);

  await advanceTime(2000);

  expect(result.current).toBe(false);
});

test('a stored value is there on the first render after a restart', async () => {
  const firstRun = await renderSignedInHook(() => useStoredValue('isPanelShown', true));
  await act(async () => firstRun.result.current[1](false));
  await firstRun.unmountAsync();
  const renderedValues = new Set();

  await renderSignedInHook(() => renderedValues.add(useStoredValue('isPanelShown', true)[0]));

  expect([...renderedValues]).toEqual([false]);
});

test('signing out clears the results of queries', async () => {
  const { result } = await renderSignedInHook(() => ({ ...useSession(), queryClient: useQueryClient() }));
  result.current.queryClient.setQueryData(['stats'], { byDay: [] });

  await act(() => result.current.signOut());

  expect(result.current.queryClient.getQueryData(['stats'])).toBeUndefined();
});

test('signing out deletes printed files', async () => {
  const { result, services } = await renderSignedInHook(useSession);

  await act(() => result.current.signOut());

  expect(services.printer.deleteFiles).toHaveBeenCalledTimes(1);
});
