import type { FileService } from '@/services/files';
import type { ExportFile } from '@/types/files';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile({ name, bytes }: ExportFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()]));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

function openFileChooser(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Save and Share download the file. `fault` makes every call reject ('fail') or hang ('block'). */
export function createBrowserFiles(fault: string | null): FileService {
  async function injectFault(): Promise<void> {
    if (fault === 'fail') throw new Error('Injected failure for: files=fail');
    if (fault === 'block') await new Promise(() => undefined);
  }

  return {
    async saveFile(file) {
      await injectFault();
      downloadFile(file);
      return 'saved';
    },
    async shareFile(file) {
      await injectFault();
      downloadFile(file);
    },
    async pickFile(maxBytes) {
      await injectFault();
      const file = await openFileChooser();
      if (!file) return { status: 'cancelled' };
      if (file.size > maxBytes) return { status: 'too-large' };
      return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
    },
  };
}
