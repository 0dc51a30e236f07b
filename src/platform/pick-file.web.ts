import type * as contract from './pick-file';
import { storage } from './storage-client';

function picked(file: File): contract.PickedFile {
  return { name: file.name, size: file.size, text: () => file.text(), copyTo: (path) => storage().copy(file, path) };
}

export const pickFile: typeof contract.pickFile = ({ extension, mimeTypes }) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = [extension, ...mimeTypes].join(',');
    input.addEventListener('change', () => resolve(input.files?.[0] ? picked(input.files[0]) : null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
