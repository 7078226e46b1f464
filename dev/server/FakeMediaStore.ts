import { ApiError, SECOND_MS } from '@nearlight/common';
import type { MediaStore } from '@nearlight/server/src/adapters/mediaStore';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { MediaStoreMode } from '../devApi';

const SLOW_DELAY_MS = 8 * SECOND_MS;
const MODE_FILE_NAME = 'mode';

/** Keeps media as files in `directory`. The mode is a file too, so that it applies to every process. */
export class FakeMediaStore implements MediaStore {
  constructor(private readonly directory: string) {}

  async setMode(mode: MediaStoreMode): Promise<void> {
    await this.writeFile(MODE_FILE_NAME, Buffer.from(mode));
  }

  async clear(): Promise<void> {
    await rm(this.directory, { recursive: true, force: true });
  }

  async put(mediaId: string, bytes: Buffer): Promise<void> {
    await this.applyMode();
    await this.writeFile(mediaId, bytes);
  }

  async get(mediaId: string): Promise<Buffer | null> {
    await this.applyMode();
    return this.readFile(mediaId);
  }

  async delete(mediaId: string): Promise<void> {
    await rm(path.join(this.directory, mediaId), { force: true });
  }

  private async applyMode(): Promise<void> {
    const mode = (await this.readFile(MODE_FILE_NAME))?.toString();
    if (mode === 'slow') await setTimeout(SLOW_DELAY_MS);
    if (mode === 'failing') throw new ApiError('serviceUnavailable', 'FakeMediaStore has mode=failing.');
  }

  private async writeFile(name: string, bytes: Buffer): Promise<void> {
    await mkdir(this.directory, { recursive: true });
    await writeFile(path.join(this.directory, name), bytes);
  }

  private async readFile(name: string): Promise<Buffer | null> {
    const filePath = path.join(this.directory, name);
    return existsSync(filePath) ? readFile(filePath) : null;
  }
}

export const devMediaStore = new FakeMediaStore(path.join(tmpdir(), 'nearlight-dev-media'));
