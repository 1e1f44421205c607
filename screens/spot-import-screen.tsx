import type { ReactElement } from 'react';

import { ImportPreview } from '@/components/import/import-preview';
import { ImportProgress } from '@/components/import/import-progress';
import { ImportFailurePrompt, ImportPrompt } from '@/components/import/import-prompt';
import { formatSpotCount } from '@/components/spots/spot-text';
import { Screen } from '@/components/ui/screen';
import { useGpxFile } from '@/hooks/use-gpx-file';
import { useShowToast } from '@/hooks/use-toast';
import type { RootScreenProps } from '@/types/navigation';

export function SpotImportScreen({ navigation }: RootScreenProps<'SpotImport'>): ReactElement {
  const showToast = useShowToast();
  const { state, isPicking, pickFile } = useGpxFile();
  const pickerProps = { isPicking, onPick: () => void pickFile() };

  function finishImport(addedCount: number): void {
    showToast(`${formatSpotCount(addedCount)} added`);
    // The user may have left while the write was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen title="Import spots" onBack={navigation.goBack}>
      {state.status === 'idle' && <ImportPrompt {...pickerProps} />}
      {state.status === 'failed' && <ImportFailurePrompt {...state} {...pickerProps} />}
      {(state.status === 'parsing' || state.status === 'planning') && (
        <ImportProgress {...state} onCancel={navigation.goBack} />
      )}
      {state.status === 'ready' && (
        <ImportPreview {...state} {...pickerProps} onSaved={finishImport} />
      )}
    </Screen>
  );
}
