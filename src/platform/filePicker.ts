import type { ComponentType, ReactNode } from 'react';

export interface PickedFile {
  name: string;
  byteCount: number;
  appendTo(formData: FormData, fieldName: string): void;
}

export interface DropTargetProps {
  onDrop: (files: PickedFile[]) => void;
  onDragChange: (isDragging: boolean) => void;
  children: ReactNode;
}

/** Both pickers resolve to an empty array when the user cancels. */
export interface FilePicker {
  pickImages(maxCount: number): Promise<PickedFile[]>;
  pickSpreadsheet(): Promise<PickedFile[]>;
  /** Null where the platform has no drag and drop. */
  DropTarget: ComponentType<DropTargetProps> | null;
}
