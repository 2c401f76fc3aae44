import { once } from 'es-toolkit';
import type { ComponentType } from 'react';

import { useClassroom } from '@/hooks/useClassroom';
import { MissingClassroomScreen } from '@/screens/status/MissingClassroomScreen';

import type { ClassroomParamList, ClassroomScreenProps, ScreenProps } from './routes';

/**
 * Returns a `getComponent` prop whose component gives a screen its class, or replaces the screen when the class was
 * deleted or is no longer shared.
 */
export function withClassroom<Name extends keyof ClassroomParamList>(
  getScreen: () => ComponentType<ClassroomScreenProps<Name>>,
): () => ComponentType<ScreenProps<Name> & { route: { params: { classId: string } } }> {
  // The navigator calls `getComponent` on every render, and would remount a new component.
  return once(() => {
    const Component = getScreen();
    return function ClassroomRoute(props) {
      const classroom = useClassroom(props.route.params.classId);
      if (!classroom) return <MissingClassroomScreen />;
      return <Component key={classroom.id} {...props} classroom={classroom} />;
    };
  });
}
