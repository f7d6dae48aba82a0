import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { PageFiles } from "./types";

const pages = createStore("pages", "pictures");
const addresses = new Map<string, string>();

function addressOf(name: string, bytes: ArrayBuffer): string {
  const address =
    addresses.get(name) ??
    URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
  addresses.set(name, address);
  return address;
}

export const pageFiles: PageFiles = {
  async find(name) {
    const bytes = await get<ArrayBuffer>(name, pages);
    return bytes ? addressOf(name, bytes) : addresses.get(name);
  },

  async save(name, bytes) {
    const address = addressOf(name, bytes);
    // With storage full the page can still be read now.
    await set(name, bytes, pages).catch(() => {});
    return address;
  },

  async remove(which) {
    for (const [name, address] of addresses) {
      if (!which(name)) continue;
      addresses.delete(name);
      URL.revokeObjectURL(address);
    }
    await delMany((await keys<string>(pages)).filter(which), pages);
  },

  names: () => keys<string>(pages),
};
