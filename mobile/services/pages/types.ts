/** Pictures of pages on the device, by name. */
export interface PageFiles {
  /** An address that an Image can show, if the picture is here. */
  find(name: string): Promise<string | undefined>;
  save(name: string, bytes: ArrayBuffer): Promise<string>;
  remove(which: (name: string) => boolean): Promise<void>;
  names(): Promise<string[]>;
}
