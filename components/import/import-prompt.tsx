import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ImportFailure } from '@/hooks/use-gpx-file';

import { FAILURE_TEXT } from './import-text';

interface PromptProps {
  isPicking: boolean;
  onPick(): void;
}

export function ImportPrompt({ isPicking, onPick }: PromptProps): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        title="Bring your waypoints"
        message="Choose a GPX file from a GPS unit, a chart plotter, a mapping app or your old phone. You'll see what's in it before anything is saved."
      >
        <Button label="Choose a file" icon="folder-open" isLoading={isPicking} onPress={onPick} />
      </EmptyState>
    </ScrollContent>
  );
}

interface FailurePromptProps extends PromptProps {
  failure: ImportFailure;
  fileName?: string;
}

export function ImportFailurePrompt({
  failure,
  fileName,
  isPicking,
  onPick,
}: FailurePromptProps): ReactElement {
  const { title, message } = FAILURE_TEXT[failure];
  useAnnouncement(title);
  return (
    <ScrollContent>
      <EmptyState icon="alert-circle" title={title} message={message}>
        <Button label="Choose a file" icon="folder-open" isLoading={isPicking} onPress={onPick} />
        <Text variant="footnote" color="textMuted" align="center">
          {fileName ? `Nothing was imported from ${fileName}.` : 'Nothing was imported.'}
        </Text>
      </EmptyState>
    </ScrollContent>
  );
}
