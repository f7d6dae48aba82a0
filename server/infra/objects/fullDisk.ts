export function isDiskFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = "", cause } = error as NodeJS.ErrnoException;
  return ["ENOSPC", "EDQUOT"].includes(code) || isDiskFull(cause);
}
