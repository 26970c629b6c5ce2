export type GridCommand =
  | { type: 'move'; rowStep: number; columnStep: number; isExtending: boolean }
  | { type: 'paste'; text: string }
  | { type: 'clear' | 'fillDown' | 'undo' };

/** One cell of a spreadsheet-like grid. A browser also turns keys and the clipboard into commands. */
export interface GridCellInputProps {
  value: string;
  placeholder: string;
  accessibilityLabel: string;
  textStyle: { color: string; fontFamily: string; fontSize: number };
  /** The cell takes the keyboard focus when this becomes true. */
  isActive: boolean;
  isTabStop: boolean;
  isInvalid: boolean;
  onSelect: (isExtending: boolean) => void;
  onCommit: (text: string) => void;
  onCommand: (command: GridCommand) => void;
  getSelectionText: () => string;
}
