import { useState, type ReactElement, type Ref } from 'react';
import { Platform, useWindowDimensions, type TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import type { Axis } from '@/domain/coordinates/axis';
import {
  isIncompleteText,
  normalizeCoordinateFields,
  parseCoordinateFields,
  toggleHemisphere,
} from '@/domain/coordinates/coordinate-fields';

import { AXIS_LABELS, getCoordinateErrorMessage } from './coordinate-messages';
import { HemisphereToggle } from './hemisphere-toggle';
import { useCoordinateFields } from './use-coordinate-fields';

/** Fits "179.99999" and the toggle at the default text size, in dp. */
const MIN_FIELD_WIDTH = 164;

/** The number pads on iOS have no minus key. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinateInputProps {
  axis: Axis;
  /** Moves the focus to the next input. Without it, the return key closes the keyboard. */
  onNext?(): void;
  ref?: Ref<TextInput>;
}

export function CoordinateInput({ axis, onNext, ref }: CoordinateInputProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { fields, updateFields } = useCoordinateFields();
  const [isCommitted, setIsCommitted] = useState(false);

  const { text } = fields[axis];
  const result = parseCoordinateFields(fields)[axis];
  const errorMessage =
    !result.ok && (isCommitted || !isIncompleteText(text, axis))
      ? getCoordinateErrorMessage(result.errorCode, axis)
      : undefined;

  function changeText(nextText: string): void {
    setIsCommitted(false);
    updateFields((current) => ({ ...current, [axis]: { ...current[axis], text: nextText } }));
  }

  function commitText(): void {
    setIsCommitted(true);
    updateFields(normalizeCoordinateFields);
  }

  return (
    <TextField
      ref={ref}
      label={AXIS_LABELS[axis]}
      value={text}
      errorMessage={errorMessage}
      onChangeText={changeText}
      onBlur={commitText}
      onSubmitEditing={() => {
        commitText();
        onNext?.();
      }}
      keyboardType={KEYBOARD_TYPE}
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        <HemisphereToggle
          hemisphere={normalizeCoordinateFields(fields)[axis].hemisphere}
          onPress={() => updateFields((current) => toggleHemisphere(current, axis))}
        />
      }
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}
    />
  );
}
