import type { ReactNode } from 'react';

import { WheelPicker } from './WheelPicker';

export function RewardPickerScreen(): ReactNode {
  return <WheelPicker kind="reward" prompt="What will we win?" resultCaption="The class has won" />;
}
