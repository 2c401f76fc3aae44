import type { ComponentType } from 'react';

import { useClassroom } from '@/hooks/useClassroom';
import { MissingClassroomScreen } from '@/screens/status/MissingClassroomScreen';

import type { ClassroomParamList, ClassroomScreenProps, ScreenProps } from './routes';

/** Gives a screen its class, or replaces it when the class was deleted or is no longer shared. */
export function withClassroom<Name extends keyof ClassroomParamList>(
  Component: ComponentType<ClassroomScreenProps<Name>>,
): ComponentType<ScreenProps<Name> & { route: { params: { classId: string } } }> {
  return function ClassroomRoute(props) {
    const classroom = useClassroom(props.route.params.classId);
    if (!classroom) return <MissingClassroomScreen />;
    return <Component key={classroom.id} {...props} classroom={classroom} />;
  };
}
