import type { ReactElement } from 'react';

import { formatSpotCount } from '@/components/spots/spot-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { FREE_SPOT_LIMIT, isActionAllowed } from '@/domain/entitlement/gates';
import type { ImportCandidate } from '@/domain/gpx/import-plan';
import type { SpotKind } from '@/domain/spots/spot';
import { useImportSaving } from '@/hooks/use-import-saving';
import { useIsPro } from '@/hooks/use-pro-gate';
import { useSpotSummary } from '@/hooks/use-spots';

interface ImportFooterProps {
  selectedCandidates: readonly ImportCandidate[];
  defaultKind: SpotKind;
  onSaved(addedCount: number): void;
}

function formatLimitHint(savedCount: number): string {
  const remainingCount = FREE_SPOT_LIMIT - savedCount;
  const nextStep =
    remainingCount > 0
      ? `Pick ${remainingCount}, or get Pro to add them all.`
      : 'Get Pro to add more.';
  return `The free plan keeps ${formatSpotCount(FREE_SPOT_LIMIT)}.\n${nextStep}`;
}

export function ImportFooter({
  selectedCandidates,
  defaultKind,
  onSaved,
}: ImportFooterProps): ReactElement {
  const isPro = useIsPro();
  const { spotCount: savedCount } = useSpotSummary();
  const { status, saveCandidates } = useImportSaving(onSaved);
  const addedCount = selectedCandidates.length;
  const isOverLimit =
    status !== 'saving' &&
    addedCount > 0 &&
    !isActionAllowed({ type: 'addSpots', savedCount, addedCount }, isPro);
  return (
    <>
      {status === 'failed' && (
        <Notice
          tone="error"
          title="Couldn't save these spots"
          message="Nothing was added. Check that your phone has free space, then try again."
        />
      )}
      {isOverLimit && (
        <Text variant="footnote" color="textMuted" align="center">
          {formatLimitHint(savedCount)}
        </Text>
      )}
      <Button
        label={addedCount > 0 ? `Add ${formatSpotCount(addedCount)}` : 'Pick spots to add'}
        icon={isOverLimit ? 'lock-closed' : undefined}
        isDisabled={addedCount === 0}
        isLoading={status === 'saving'}
        onPress={() => saveCandidates(selectedCandidates, defaultKind)}
      />
    </>
  );
}
