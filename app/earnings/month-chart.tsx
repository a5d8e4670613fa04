import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import type { Language } from '@/constants/appearance';
import { useFormatter } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import type { MonthTotal } from '@/lib/domain/analytics';
import { formatCompactAmount } from '@/lib/domain/compact-amount';

const PLOT_HEIGHT = 124;
const LABEL_HEIGHT = 20;
const BASELINE_Y = LABEL_HEIGHT + PLOT_HEIGHT;
const GRID_LINE_YS = [0, 1, 2, 3].map((index) => BASELINE_Y - (index * PLOT_HEIGHT) / 3);
const MAX_BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 2;
const LABEL_BOX_WIDTH = 48;
/** The width of the longest usual label, such as `4.6k` or `460万`. */
const LABEL_WIDTHS: Record<Language, number> = { en: 26, ja: 32 };

interface ChartLabelProps {
  text: string;
  centerX: number;
  top: number;
  isValue?: boolean;
}

/** Does not scale with the text size: the list of exact amounts does. */
function ChartLabel({ text, centerX, top, isValue }: ChartLabelProps): ReactElement {
  return (
    <Text
      variant="badge"
      color={isValue ? 'foreground' : 'muted'}
      allowFontScaling={false}
      className="absolute text-center"
      style={{
        top,
        left: centerX - LABEL_BOX_WIDTH / 2,
        width: LABEL_BOX_WIDTH,
        fontWeight: isValue ? '700' : '400',
      }}
    >
      {text}
    </Text>
  );
}

/** One column for each month. Where the labels do not all fit, every second one shows, always with the last. */
export function MonthChart({ monthTotals }: { monthTotals: MonthTotal[] }): ReactElement {
  const { language, deviceLocale, formatAmount, formatMonth, formatPrivateText, formatShortMonth } =
    useFormatter();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const columnWidth = width / monthTotals.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.62);
  const maxTotal = Math.max(1, ...monthTotals.map(({ total }) => total));
  const labelInterval = columnWidth < LABEL_WIDTHS[language] ? 2 : 1;
  const columns = monthTotals.map(({ month, total }, index) => ({
    month,
    total,
    centerX: (index + 0.5) * columnWidth,
    height: Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * PLOT_HEIGHT),
    hasLabels: (monthTotals.length - 1 - index) % labelInterval === 0,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={monthTotals
        .map(({ month, total }) => `${formatMonth(month)}, ${formatAmount(total)}`)
        .join('; ')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: BASELINE_Y + LABEL_HEIGHT + 2 }}
    >
      <Svg width={width} height={BASELINE_Y + 1}>
        <Defs>
          <LinearGradient id="month-bar-fill" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        {GRID_LINE_YS.map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray={[3, 4]} />
        ))}
        {columns.map(({ month, total, centerX, height }) => (
          <Rect
            key={month}
            x={centerX - barWidth / 2}
            y={BASELINE_Y - height}
            width={barWidth}
            height={height}
            rx={Math.min(6, height / 2)}
            fill={total > 0 ? 'url(#month-bar-fill)' : colors.border}
          />
        ))}
      </Svg>
      {width > 0 &&
        columns
          .filter(({ hasLabels }) => hasLabels)
          .map(({ month, total, centerX, height }) => (
            <Fragment key={month}>
              {total > 0 && (
                <ChartLabel
                  isValue
                  text={formatPrivateText(
                    formatCompactAmount(total, language, deviceLocale.decimalSeparator),
                  )}
                  centerX={centerX}
                  top={BASELINE_Y - height - LABEL_HEIGHT + 2}
                />
              )}
              <ChartLabel text={formatShortMonth(month)} centerX={centerX} top={BASELINE_Y + 6} />
            </Fragment>
          ))}
    </View>
  );
}
