/** A browser runs CSS transitions by itself, so a board of 60 mounts no Reanimated component. */
export { View as TransitionView } from 'react-native';
