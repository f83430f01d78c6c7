import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type SheetEntry = {
  id: string;
  content: ReactNode;
  /** Called on a press of the backdrop or of Android's Back button. */
  onDismiss: () => void;
  /** False while the sheet slides out with its last content. */
  isOpen: boolean;
};

/** Bottom sheet first. */
export const useSheetStack = create<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

function updateEntries(update: (entries: SheetEntry[]) => SheetEntry[]): void {
  useSheetStack.setState(({ entries }) => ({ entries: update(entries) }));
}

/** Opens a sheet on top, or updates the one with the same `id`. */
export function putSheet(sheet: Omit<SheetEntry, 'isOpen'>): void {
  const entry = { ...sheet, isOpen: true };
  if (useSheetStack.getState().entries.some(({ id }) => id === entry.id)) {
    updateEntries((entries) => entries.map((other) => (other.id === entry.id ? entry : other)));
  } else {
    Keyboard.dismiss();
    updateEntries((entries) => [...entries, entry]);
  }
}

export function closeSheet(id: string): void {
  updateEntries((entries) =>
    entries.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
  );
}

export function removeSheet(id: string): void {
  updateEntries((entries) => entries.filter((entry) => entry.id !== id));
}
