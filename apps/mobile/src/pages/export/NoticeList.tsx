import type { ExportFormat } from '@tambour/formats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { spacing } from '../../theme/metrics';
import type { ExportNotice } from './exportNotices';
import { EXPORT_FORMATS } from './exportPlan';

interface NoticeListProps {
  notices: readonly ExportNotice[];
  onSelectFormat: (format: ExportFormat) => void;
}

export function NoticeList({ notices, onSelectFormat }: NoticeListProps): ReactElement | null {
  if (notices.length === 0) return null;
  return (
    <View style={styles.list}>
      {notices.map(({ alternativeFormatLabel, ...banner }) => {
        const format = EXPORT_FORMATS.find(({ label }) => label === alternativeFormatLabel);
        const action = format && {
          label: `Use ${format.label}`,
          onPress: () => onSelectFormat(format),
        };
        return <Banner key={banner.title} {...banner} action={action} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
