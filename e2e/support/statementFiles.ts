import path from 'node:path';
import type { Locator, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/paths';

export function getSamplePath(fileName: string): string {
  return path.join(ROOT_DIRECTORY, 'server/tests/statements/files', fileName);
}

export function createTextFile(name: string, lines: string[]) {
  return {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  };
}

/** Presses `button` and answers the preview's file picker with `file`. */
export async function pickFile(
  page: Page,
  button: Locator,
  file: string | ReturnType<typeof createTextFile>,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button.click();
  await (await chooser).setFiles(file);
}
