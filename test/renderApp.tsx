import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import type { Classroom, Teacher } from '@/domain/types';
import type { Services } from '@/services/types';

import { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { buildClassroom, buildTeacher } from './builders';
import { createFakeServices } from './fakeServices';

interface RenderAppOptions {
  /** The deep link to open. `:classId` stands for the first class's id. */
  path?: string;
  teacher?: Teacher;
  /** Defaults to one `buildClassroom()`. */
  classrooms?: Classroom[];
  /** With false the app starts signed out, though `teacher` still has an account. */
  isSignedIn?: boolean;
  services?: Partial<Services>;
  /** Runs before the app starts, to add routes or data. */
  configureServer?: (server: InMemoryServer) => void;
}

async function mountApp(services: Services, path: string): Promise<void> {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`tallywood://${path.replace(/^\//, '')}`);
  await renderAsync(<App services={services} />);
}

/** Renders the whole app against an in-memory server, and resolves once it has synced. */
export async function renderApp({
  path = '/classes',
  teacher = buildTeacher(),
  classrooms = [buildClassroom()],
  isSignedIn = true,
  services: serviceOverrides,
  configureServer,
}: RenderAppOptions = {}) {
  const server = new InMemoryServer();
  server.addTeacher(teacher);
  classrooms.forEach((classroom) => server.saveClassroom(classroom));
  configureServer?.(server);

  const services = { ...createFakeServices(server), ...serviceOverrides };
  if (isSignedIn) {
    const token = server.createToken(teacher.id);
    await services.tokenStorage.saveSession({ teacherId: teacher.id, token });
  }
  const resolvePath = (template: string) => template.replace(':classId', classrooms[0]?.id);
  await mountApp(services, resolvePath(path));

  return {
    server,
    services,
    teacher,
    classroom: classrooms[0],
    user: userEvent.setup(),
    /** Runs `change`, such as another device's operation, and lets the app sync. */
    changeServer: (change: () => unknown) => act(async () => void change()),
    /** Closes the app and opens it again with its stored data. */
    restartApp: async (nextPath = path) => {
      await screen.unmountAsync();
      await mountApp(services, resolvePath(nextPath));
    },
  };
}
