import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { SAMPLE_SLIDE_COLORS as COLORS } from '@/theme/display';
import { FONT_FAMILIES } from '@/theme/typography';

export const SLIDE_SIZE = { width: 1600, height: 900 };

const CLOUD_PATH = 'M50 140a48 48 0 0 1-6-92a68 68 0 0 1 130-22a54 54 0 0 1 66 40a40 40 0 0 1-10 74z';
const VAPOUR_PATH = 'M0 190c50-60-30-80 0-150v-40m-26 34l26-34l26 34';
const QUESTIONS = ['Why does it rain?', 'What warms the sea?', 'How do clouds form?', 'Where do rivers end?'];

/** A lesson slide, which shows what the display's opacity does to whatever lies under it. */
export function SampleSlide(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SLIDE_SIZE.width} ${SLIDE_SIZE.height}`}>
      <Rect {...SLIDE_SIZE} fill={COLORS.sky} />
      <Circle cx={150} cy={250} r={60} fill={COLORS.sun} />
      <Circle cx={150} cy={250} r={90} fill="none" stroke={COLORS.sunRays} strokeWidth={28} strokeDasharray="11 36.1" />
      <Path d={CLOUD_PATH} transform="translate(370 150)" fill={COLORS.paper} />
      <Path d={CLOUD_PATH} transform="translate(770 145) scale(1.1)" fill={COLORS.rainCloud} />
      <Path d="M570 740l190-360l110 170l110-210l200 340z" fill={COLORS.mountain} />
      <Path d="M760 380l-50 95l34 12l30-30l48 18zM980 340l-52 100l36 20l26-30l88 26z" fill={COLORS.paper} />
      <Path d="M440 690q200-110 400-20q160 50 330-30v260h-730z" fill={COLORS.grass} />
      <Path d="M0 620q60-28 120 0t120 0t120 0t120 10l200 270h-680z" fill={COLORS.water} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M820 320l-14 40m54-26l-14 40m54-54l-14 40m54-44l-10 28m90-24l-14 40"
          stroke={COLORS.water}
          strokeWidth={7}
        />
        {[200, 280, 360].map((x) => (
          <Path key={x} d={VAPOUR_PATH} transform={`translate(${x} 400)`} stroke={COLORS.vapour} strokeWidth={10} />
        ))}
      </G>
      <Rect x={1160} width={440} height={SLIDE_SIZE.height} fill={COLORS.paper} />
      <Rect width={SLIDE_SIZE.width} height={110} fill={COLORS.titleBar} />
      <Text x={48} y={76} fontFamily={FONT_FAMILIES.bold} fontSize={60} fill={COLORS.title}>
        The Water Cycle
      </Text>
      <Text x={1190} y={180} fontFamily={FONT_FAMILIES.bold} fontSize={40} fill={COLORS.heading}>
        Talk to your partner
      </Text>
      {QUESTIONS.map((question, index) => (
        <Text
          key={question}
          x={1190}
          y={245 + index * 58}
          fontFamily={FONT_FAMILIES.regular}
          fontSize={34}
          fill={COLORS.ink}
        >
          {question}
        </Text>
      ))}
    </Svg>
  );
}
