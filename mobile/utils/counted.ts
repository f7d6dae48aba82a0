/** "1 file", "2 files". Hermes has no Intl.PluralRules. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
