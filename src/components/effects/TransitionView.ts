/** A view that takes CSS transitions, with durations as strings such as `'180ms'`. */
export { KeyframeView as TransitionView } from './KeyframeView';
