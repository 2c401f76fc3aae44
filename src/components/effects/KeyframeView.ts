import { View } from 'react-native';
import { createCSSAnimatedComponent } from 'react-native-reanimated';

/**
 * A view that takes Reanimated's CSS animations and transitions, which run off the JavaScript thread on every
 * platform. It is cheaper to mount than `Animated.View`, which also supports shared values.
 */
export const KeyframeView = createCSSAnimatedComponent(View);
