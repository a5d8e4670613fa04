import type { HueName } from './appearance';
import type { EarningKind } from './record-kinds';

export const EARNING_KIND_STYLES = {
  sales: { icon: 'cash', hue: 'green' },
  tip: { icon: 'hand-coin-outline', hue: 'blue' },
  commission: { icon: 'percent-outline', hue: 'violet' },
} as const satisfies Record<EarningKind, { icon: string; hue: HueName }>;
