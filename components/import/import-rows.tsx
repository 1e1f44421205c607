import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SpotKindBadge } from '@/components/spots/spot-kind-badge';
import { SPOT_KIND_LABELS } from '@/components/spots/spot-text';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { DuplicateWaypoint, ImportCandidate } from '@/domain/gpx/import-plan';
import type { SpotKind } from '@/domain/spots/spot';
import { formatZoneCity } from '@/domain/time/format-zone';
import { createThemedStyles } from '@/hooks/use-theme';
import { radii, spacing } from '@/styles/tokens';

import { DUPLICATE_LABELS, listCandidateNotes } from './import-text';

interface CandidateRowProps {
  candidate: ImportCandidate;
  defaultKind: SpotKind;
  isSelected: boolean;
  onToggle(id: string): void;
}

export function CandidateRow({
  candidate,
  defaultKind,
  isSelected,
  onToggle,
}: CandidateRowProps): ReactElement {
  const styles = useStyles();
  const { id, name, kind = defaultKind } = candidate;
  const details = [formatCoordinates(candidate), `${formatZoneCity(candidate.timeZone)} time`];
  const notes = listCandidateNotes(candidate);
  return (
    <Touchable
      role="checkbox"
      label={[name, SPOT_KIND_LABELS[kind], ...details, ...notes].join(', ')}
      aria-checked={isSelected}
      onPress={() => onToggle(id)}
      style={[styles.row, styles.candidate]}
    >
      <SpotKindBadge kind={kind} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="footnote" color="textMuted">
          {details.join('\n')}
        </Text>
        {notes.length > 0 && (
          <Text variant="footnoteStrong" color="primary">
            {notes.join(' · ')}
          </Text>
        )}
      </View>
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={26}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

export function DuplicateRow({ duplicate }: { duplicate: DuplicateWaypoint }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <IconBadge icon="copy-outline" color="textMuted" backgroundColor="surfaceVariant" />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="textMuted">
          {duplicate.name}
        </Text>
        <Text
          variant="footnote"
          color="textMuted"
        >{`Skipped · ${DUPLICATE_LABELS[duplicate.reason]}`}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  candidate: { backgroundColor: colors.surface },
  text: { flex: 1 },
}));
