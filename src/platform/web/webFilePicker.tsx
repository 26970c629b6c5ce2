import type { DragEvent, ReactNode } from 'react';
import type { DropTargetProps, FilePicker, PickedFile } from '../filePicker';

function toPickedFiles(fileList: FileList | null): PickedFile[] {
  return Array.from(fileList ?? [], file => ({
    name: file.name,
    byteCount: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  }));
}

function openFileDialog(accept: string, maxCount: number): Promise<PickedFile[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple: maxCount > 1,
    });
    input.addEventListener('change', () => resolve(toPickedFiles(input.files).slice(0, maxCount)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function DropTarget({ onDrop, onDragChange, children }: DropTargetProps): ReactNode {
  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    onDragChange(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    onDragChange(false);
    onDrop(toPickedFiles(event.dataTransfer.files));
  }

  return (
    <div
      onDragOver={handleDragOver}
      onDragLeave={() => onDragChange(false)}
      onDrop={handleDrop}
      style={{ display: 'grid' }}
    >
      {children}
    </div>
  );
}

export const webFilePicker: FilePicker = {
  pickImages: maxCount => openFileDialog('image/jpeg,image/png,image/webp', maxCount),
  pickSpreadsheet: () => openFileDialog('.csv,.tsv,.txt,.xlsx,.xls', 1),
  DropTarget,
};
