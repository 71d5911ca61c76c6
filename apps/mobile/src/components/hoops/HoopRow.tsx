import { formatExcess, type Hoop, type HoopFitResult } from '@tambour/hoops';
import type { Units } from '@tambour/pattern';
import type { ReactElement } from 'react';

import { useSettings } from '../../contexts/StoreContext';
import { ListRow, type ListRowProps } from '../ListRow';
import { Tag } from '../Tag';
import { HoopShapeIcon } from './HoopShapeIcon';
import { formatHoopSize } from './hoopText';

const VERDICT_TONES = { fits: 'success', exceeds: 'error', unconfirmed: 'warning' } as const;

interface HoopRowProps extends Pick<ListRowProps, 'kind' | 'isChecked' | 'onPress'> {
  hoop: Hoop;
  /** For a row that does not stand under its brand's title. */
  isBrandShown?: boolean;
  fitResult?: HoopFitResult;
}

export function HoopRow({
  hoop,
  isBrandShown,
  fitResult,
  ...rowProps
}: HoopRowProps): ReactElement {
  const { units } = useSettings();
  const size = formatHoopSize(hoop, units);
  const note = hoop.isApproximate && 'Approximate outline';
  const verdict = fitResult && {
    label: formatVerdict(fitResult, units),
    tone: VERDICT_TONES[fitResult.verdict],
  };
  return (
    <ListRow
      {...rowProps}
      title={hoop.label}
      subtitle={[size, isBrandShown && hoop.brand, note].filter(Boolean).join('\n')}
      accessibilityLabel={[hoop.label, hoop.brand, size, note, verdict?.label]
        .filter(Boolean)
        .join(', ')}
      leading={<HoopShapeIcon hoop={hoop} />}
      trailing={verdict && <Tag {...verdict} />}
    />
  );
}

function formatVerdict(result: HoopFitResult, units: Units): string {
  if (result.verdict === 'exceeds') return `Exceeds by ${formatExcess(result, units)}`;
  return result.verdict === 'fits' ? 'Fits' : "Can't be confirmed";
}
