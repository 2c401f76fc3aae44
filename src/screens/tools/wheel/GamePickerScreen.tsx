import type { ReactNode } from 'react';

import { WheelPicker } from './WheelPicker';

export function GamePickerScreen(): ReactNode {
  return <WheelPicker kind="game" prompt="What shall we play?" resultCaption="Let’s play" />;
}
