import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Divider } from '@/components/ui/divider';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListRow } from '@/components/ui/list-row';
import { formatCoordinates } from '@/domain/coordinates/format-coordinates';
import type { Spot } from '@/domain/spots/spot';
import type { ModalState } from '@/hooks/use-modal';

interface SpotActionsSheetProps {
  sheet: ModalState<Spot>;
  onShow(spot: Spot): void;
  onEdit(spot: Spot): void;
  onDelete(spot: Spot): void;
}

export function SpotActionsSheet({
  sheet,
  onShow,
  onEdit,
  onDelete,
}: SpotActionsSheetProps): ReactElement | null {
  const spot = sheet.value;
  if (!spot) return null;

  const runAction = (action: (spot: Spot) => void): void => {
    sheet.close();
    action(spot);
  };

  return (
    <BottomSheet
      isOpen={sheet.isOpen}
      title={spot.name}
      subtitle={formatCoordinates(spot)}
      onClose={sheet.close}
    >
      <View>
        <ListRow
          title="Show on Today"
          leading={<IconBadge icon="moon" />}
          onPress={() => runAction(onShow)}
        />
        <Divider />
        <ListRow
          title="Edit"
          leading={<IconBadge icon="pencil" />}
          onPress={() => runAction(onEdit)}
        />
        <Divider />
        <ListRow
          title="Delete"
          leading={<IconBadge icon="trash" color="error" backgroundColor="errorContainer" />}
          onPress={() => runAction(onDelete)}
        />
      </View>
    </BottomSheet>
  );
}
