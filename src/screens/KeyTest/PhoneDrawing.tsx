import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { KeyInput } from '@/domain/recorder/journal';
import { applyAlpha } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const KEYS = [
  { key: 'volumeUp', centerY: 42, symbolPath: 'M9 42h10M14 37v10' },
  { key: 'volumeDown', centerY: 74, symbolPath: 'M9 74h10' },
] as const;

const STOPWATCH_PATH = 'M66 56a13 13 0 1 0 0 26a13 13 0 1 0 0-26M62 50h8M66 69l5-6';
const MOON_PATH = 'M78 70a12 12 0 1 1-13-13a9.5 9.5 0 0 0 13 13z';

type PhoneDrawingProps = {
  requestedKey: KeyInput['key'];
  isScreenOff: boolean;
  isKeyDown: boolean;
};

/** A phone with the requested volume key marked. Decorative: the instruction says the same. */
export function PhoneDrawing({
  requestedKey,
  isScreenOff,
  isKeyDown,
}: PhoneDrawingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={100}
        height={136}
        fill="none"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {KEYS.map(({ key, centerY, symbolPath }) => {
          const isRequested = key === requestedKey;
          const keyColor = isRequested ? colors.chartAccent : colors.textMuted;
          const isFilled = isRequested && isKeyDown;
          return (
            <G key={key}>
              {isRequested && (
                <Circle
                  cx={14}
                  cy={centerY}
                  r={12}
                  fill={applyAlpha(colors.accent, isFilled ? 1 : 0.18)}
                />
              )}
              <Path d={symbolPath} stroke={isFilled ? colors.onAccent : keyColor} />
              <Rect x={29} y={centerY - 13} width={4} height={26} rx={2} fill={keyColor} />
            </G>
          );
        })}
        <Rect
          x={34}
          y={2}
          width={64}
          height={132}
          rx={13}
          stroke={colors.controlBorder}
          fill={isScreenOff ? colors.backdrop : colors.fill}
        />
        <Path d="M60 10h12" stroke={colors.textMuted} />
        <Path d={isScreenOff ? MOON_PATH : STOPWATCH_PATH} stroke={colors.textMuted} />
      </Svg>
    </View>
  );
}
