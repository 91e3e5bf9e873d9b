import Animated, { useReducedMotion } from 'react-native-reanimated';
import { GLIDE_MS } from './theme';

const TRANSITION = {
  transitionProperty: ['transform', 'opacity'],
  transitionDuration: GLIDE_MS,
  transitionTimingFunction: 'ease-out',
};

/** A view whose transform and opacity ease to new values, unless motion is reduced. */
export function Glide({ style, ...props }) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && TRANSITION]} {...props} />;
}
