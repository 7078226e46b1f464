/** The browser preview has no file system or share sheet, so it downloads the file. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function deleteSharedFiles(): void {}
