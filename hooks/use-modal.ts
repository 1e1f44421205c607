import { useState } from 'react';

export interface ModalState<Value> {
  isOpen: boolean;
  /** The last opened value. It stays set after `close`, so the exit animation keeps its content. */
  value: Value | undefined;
  open(value: Value): void;
  close(): void;
}

/** Holds the state of a sheet or dialog that shows one `Value`. */
export function useModal<Value>(): ModalState<Value> {
  const [isOpen, setIsOpen] = useState(false);
  const [value, setValue] = useState<Value>();

  function open(nextValue: Value): void {
    setValue(nextValue);
    setIsOpen(true);
  }

  return { isOpen, value, open, close: () => setIsOpen(false) };
}
