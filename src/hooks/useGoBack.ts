import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/** Returns a function that leaves the screen. After a link or a reload, a screen with a `classId` leads to its board. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  // Only a route that came from a link has a `path`.
  const { path, params = {} } = useRoute();
  const classId = 'classId' in params ? params.classId : undefined;

  return () => {
    if (path && typeof classId === 'string') navigation.dispatch(StackActions.popTo('Board', { classId }));
    else navigation.goBack();
  };
}
