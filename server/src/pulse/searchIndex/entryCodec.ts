import { genderSchema, intentionSchema, interestSchema, languageSchema, SECOND_MS } from '@nearlight/common';
import * as z from 'zod';
import type { IndexEntry } from './indexEntry';

const UUID_LENGTH = 36;
const VERSION_BYTE_COUNT = 6;
const TIME_BYTE_COUNT = 4;
const CELL_BYTE_COUNT = 2;
const INITIAL_BYTE_COUNT = 128;

/** The values that a block's entries refer to by index. A change to a catalog therefore leaves stored blocks valid. */
const dictionarySchema = z.object({
  cells: z.array(z.string()),
  interests: z.array(interestSchema),
  intentions: z.array(intentionSchema),
  languages: z.array(languageSchema),
  genders: z.array(genderSchema),
});

export const packedEntriesSchema = z.object({ dictionary: dictionarySchema, bytes: z.instanceof(Buffer) });

type PackedEntries = z.infer<typeof packedEntriesSchema>;

class ByteWriter {
  private bytes = Buffer.alloc(INITIAL_BYTE_COUNT);
  private length = 0;

  /** Returns the offset of `byteCount` new bytes. */
  private reserveBytes(byteCount: number): number {
    this.length += byteCount;
    if (this.length > this.bytes.length) this.bytes = Buffer.concat([this.bytes], 2 * this.length);
    return this.length - byteCount;
  }

  getBytes(): Buffer<ArrayBuffer> {
    return this.bytes.subarray(0, this.length);
  }

  writeText(text: string): void {
    const offset = this.reserveBytes(text.length);
    this.bytes.write(text, offset, 'latin1');
  }

  writeInteger(value: number, byteCount = 1): void {
    const offset = this.reserveBytes(byteCount);
    for (let index = 0; index < byteCount; index++) this.bytes[offset + index] = Math.floor(value / 256 ** index) % 256;
  }

  /** Adds `value` to `dictionary` if it is new. */
  writeValue<Value>(value: Value, dictionary: Value[], byteCount = 1): void {
    const index = dictionary.indexOf(value);
    this.writeInteger(index === -1 ? dictionary.push(value) - 1 : index, byteCount);
  }

  writeList<Value>(values: Value[], dictionary: Value[]): void {
    this.writeInteger(values.length);
    for (const value of values) this.writeValue(value, dictionary);
  }
}

class ByteReader {
  private offset = 0;

  constructor(private readonly bytes: Buffer) {}

  hasMoreBytes(): boolean {
    return this.offset < this.bytes.length;
  }

  readText(length: number): string {
    this.offset += length;
    return this.bytes.toString('latin1', this.offset - length, this.offset);
  }

  readInteger(byteCount = 1): number {
    this.offset += byteCount;
    return this.bytes.readUIntLE(this.offset - byteCount, byteCount);
  }

  readValue<Value>(dictionary: Value[], byteCount = 1): Value {
    const value = dictionary[this.readInteger(byteCount)];
    if (value === undefined) throw new Error(`The index before offset=${this.offset} is outside its dictionary.`);
    return value;
  }

  readList<Value>(dictionary: Value[]): Value[] {
    // An array that grows by push reserves 17 elements, which would triple the memory of an entry.
    const values = new Array<Value>(this.readInteger());
    for (let index = 0; index < values.length; index++) values[index] = this.readValue(dictionary);
    return values;
  }
}

/** An entry takes 58 bytes, and about 15 for its lists. */
export function packEntries(entries: IndexEntry[]): PackedEntries {
  const dictionary: PackedEntries['dictionary'] = {
    cells: [],
    interests: [],
    intentions: [],
    languages: [],
    genders: [],
  };
  const writer = new ByteWriter();
  for (const entry of entries) {
    writer.writeText(entry.userId);
    writer.writeInteger(entry.version, VERSION_BYTE_COUNT);
    writer.writeValue(entry.cell, dictionary.cells, CELL_BYTE_COUNT);
    writer.writeInteger(entry.activeAt / SECOND_MS, TIME_BYTE_COUNT);
    writer.writeInteger(entry.invisibleUntil / SECOND_MS, TIME_BYTE_COUNT);
    writer.writeInteger(entry.expiresAt / SECOND_MS, TIME_BYTE_COUNT);
    writer.writeInteger(entry.age);
    writer.writeInteger(Number(entry.verified));
    writer.writeList(entry.interests, dictionary.interests);
    writer.writeList(entry.intentions, dictionary.intentions);
    writer.writeList(entry.languages, dictionary.languages);
    writer.writeList(entry.gender === null ? [] : [entry.gender], dictionary.genders);
    writer.writeList(entry.datingGenders, dictionary.genders);
  }
  return { dictionary, bytes: writer.getBytes() };
}

export function unpackEntries({ dictionary, bytes }: PackedEntries): IndexEntry[] {
  const reader = new ByteReader(bytes);
  const entries: IndexEntry[] = [];
  while (reader.hasMoreBytes()) {
    entries.push({
      userId: reader.readText(UUID_LENGTH),
      version: reader.readInteger(VERSION_BYTE_COUNT),
      cell: reader.readValue(dictionary.cells, CELL_BYTE_COUNT),
      activeAt: reader.readInteger(TIME_BYTE_COUNT) * SECOND_MS,
      invisibleUntil: reader.readInteger(TIME_BYTE_COUNT) * SECOND_MS,
      expiresAt: reader.readInteger(TIME_BYTE_COUNT) * SECOND_MS,
      age: reader.readInteger(),
      verified: reader.readInteger() === 1,
      interests: reader.readList(dictionary.interests),
      intentions: reader.readList(dictionary.intentions),
      languages: reader.readList(dictionary.languages),
      gender: reader.readList(dictionary.genders)[0] ?? null,
      datingGenders: reader.readList(dictionary.genders),
    });
  }
  return entries;
}
