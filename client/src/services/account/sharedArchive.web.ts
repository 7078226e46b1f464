/** The browser preview has no file system or share sheet, so it downloads the file. */
export function createSharedArchive(fileName: string) {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  return {
    append: (bytes: Uint8Array<ArrayBuffer>) => void chunks.push(bytes),
    async share() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, { type: 'application/zip' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}

export function deleteSharedFiles(): void {}
