import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Divider } from '@/components/ui/divider';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { listExportParts } from '@/domain/gpx/export-parts';
import { MAX_WAYPOINT_COUNT } from '@/domain/gpx/limits';
import { useGpxExport } from '@/hooks/use-gpx-export';
import { useSpotSummary } from '@/hooks/use-spots';
import { useTheme } from '@/hooks/use-theme';

import { formatNumber, formatSpotCount } from './spot-text';

interface SpotTransferSheetProps {
  isOpen: boolean;
  onClose(): void;
  onImport(): void;
}

export function SpotTransferSheet({
  isOpen,
  onClose,
  onImport,
}: SpotTransferSheetProps): ReactElement {
  return (
    <BottomSheet
      isOpen={isOpen}
      title="Import or export"
      subtitle="As a GPX file"
      onClose={onClose}
    >
      <TransferOptions
        onImport={() => {
          onClose();
          onImport();
        }}
      />
    </BottomSheet>
  );
}

function TransferOptions({ onImport }: { onImport(): void }): ReactElement {
  const { colors } = useTheme();
  const { spotCount, unreadableCount } = useSpotSummary();
  const { pendingFileName, hasFailed, exportPart } = useGpxExport();
  const parts = listExportParts(spotCount);
  const isSplit = parts.length > 1;

  return (
    <>
      <View>
        <ListRow
          title="Import spots"
          subtitle="Add waypoints from a GPX file"
          leading={<IconBadge icon="download-outline" />}
          onPress={onImport}
        />
        {parts.map((part, index) => (
          <View key={part.fileName}>
            <Divider />
            <ListRow
              title={isSplit ? `Export part ${index + 1} of ${parts.length}` : 'Export spots'}
              subtitle={`Save or send ${formatSpotCount(part.endIndex - part.startIndex)}`}
              leading={<IconBadge icon="share-outline" />}
              trailing={
                pendingFileName === part.fileName && (
                  <ActivityIndicator aria-hidden color={colors.primary} />
                )
              }
              aria-busy={pendingFileName === part.fileName}
              onPress={() => void exportPart(part)}
            />
          </View>
        ))}
      </View>
      {hasFailed && (
        <Notice
          tone="error"
          title="Couldn't export your spots"
          message="Check that your phone has free space, then try again."
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="error"
          title={`The export leaves out ${formatSpotCount(unreadableCount)}`}
          message="Spots that couldn't be read aren't in the file."
        />
      )}
      {isSplit && (
        <Notice
          title="Export every part"
          message={`One import takes up to ${formatSpotCount(MAX_WAYPOINT_COUNT)}, so your ${formatNumber(spotCount)} are split into separate files.`}
        />
      )}
      <Text variant="footnote" color="textMuted">
        An export holds the exact location of each spot. Send it only to people you trust.
      </Text>
    </>
  );
}
