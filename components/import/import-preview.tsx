import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatNumber } from '@/components/spots/spot-text';
import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Text } from '@/components/ui/text';
import { getDefaultSelection, type ImportPlan } from '@/domain/gpx/import-plan';
import type { SpotKind } from '@/domain/spots/spot';
import { spacing } from '@/styles/tokens';

import { ImportFooter } from './import-footer';
import { CandidateRow, DuplicateRow } from './import-rows';
import { ImportSummary } from './import-summary';

interface ImportPreviewProps {
  fileName: string;
  plan: ImportPlan;
  isPicking: boolean;
  onPick(): void;
  onSaved(addedCount: number): void;
}

export function ImportPreview({
  fileName,
  plan,
  isPicking,
  onPick,
  onSaved,
}: ImportPreviewProps): ReactElement {
  const [defaultKind, setDefaultKind] = useState<SpotKind>('hunting');
  const [selectedIds, setSelectedIds] = useState(() => getDefaultSelection(plan));
  const { candidates, duplicates } = plan;
  const hasSelection = selectedIds.size > 0;

  function toggleCandidate(id: string): void {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }

  function toggleAllCandidates(): void {
    setSelectedIds(new Set(hasSelection ? [] : candidates.map(({ id }) => id)));
  }

  const header = (
    <>
      <ImportSummary
        fileName={fileName}
        plan={plan}
        defaultKind={defaultKind}
        onDefaultKindChange={setDefaultKind}
      />
      {candidates.length > 0 && (
        <View style={styles.selectionBar}>
          <Text variant="overline" color="textMuted" isTabular>
            {`${formatNumber(selectedIds.size)} of ${formatNumber(candidates.length)} selected`}
          </Text>
          <Button
            label={hasSelection ? 'Select none' : 'Select all'}
            variant="text"
            isCompact
            onPress={toggleAllCandidates}
          />
        </View>
      )}
    </>
  );

  return (
    <>
      <FlatList
        testID="import-list"
        data={[...candidates, ...duplicates]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'reason' in item ? (
            <DuplicateRow duplicate={item} />
          ) : (
            <CandidateRow
              candidate={item}
              defaultKind={defaultKind}
              isSelected={selectedIds.has(item.id)}
              onToggle={toggleCandidate}
            />
          )
        }
        ListHeaderComponent={header}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.list}
      />
      <ScreenFooter>
        {candidates.length > 0 ? (
          <ImportFooter
            selectedCandidates={candidates.filter(({ id }) => selectedIds.has(id))}
            defaultKind={defaultKind}
            onSaved={onSaved}
          />
        ) : (
          <Button
            label="Choose another file"
            variant="outlined"
            isLoading={isPicking}
            onPress={onPick}
          />
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  selectionBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    marginBottom: -spacing.sm,
    paddingLeft: spacing.xs,
  },
});
