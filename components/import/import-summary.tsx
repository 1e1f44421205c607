import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSpotCount, SPOT_KIND_LABELS } from '@/components/spots/spot-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconBadge } from '@/components/ui/icon-badge';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { ImportPlan } from '@/domain/gpx/import-plan';
import { SPOT_KINDS, type SpotKind } from '@/domain/spots/spot';
import { useAnnouncement } from '@/hooks/use-announcement';
import { spacing } from '@/styles/tokens';

import { listSkipReasons } from './import-text';

const KIND_OPTIONS = SPOT_KINDS.map((kind) => ({ value: kind, label: SPOT_KIND_LABELS[kind] }));
const KIND_LABEL = 'Save waypoints with no kind as';

interface ImportSummaryProps {
  fileName: string;
  plan: ImportPlan;
  defaultKind: SpotKind;
  onDefaultKindChange(kind: SpotKind): void;
}

export function ImportSummary({
  fileName,
  plan,
  defaultKind,
  onDefaultKindChange,
}: ImportSummaryProps): ReactElement {
  const { candidates } = plan;
  const title =
    candidates.length > 0 ? `${formatSpotCount(candidates.length)} to add` : 'Nothing to add';
  const skipReasons = listSkipReasons(plan);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View style={styles.file}>
        <IconBadge icon="document-text" />
        <View style={styles.fileText}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={2}>
            {fileName}
          </Text>
        </View>
      </View>
      {skipReasons.length > 0 && (
        <Text variant="bodySmall">{`Skipped: ${skipReasons.join(', ')}.`}</Text>
      )}
      {candidates.some(({ kind }) => kind === undefined) && (
        <>
          <Divider />
          <Text variant="label" color="textMuted">
            {KIND_LABEL}
          </Text>
          <SegmentedControl
            label={KIND_LABEL}
            options={KIND_OPTIONS}
            value={defaultKind}
            onChange={onDefaultKindChange}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileText: { flex: 1 },
});
