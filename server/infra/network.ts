import ipaddr from "ipaddr.js";

export function isLoopback(host: string): boolean {
  const bare = host.replace(/^\[|\]$/g, "");
  return (
    bare === "localhost" ||
    (ipaddr.isValid(bare) && ipaddr.process(bare).range() === "loopback")
  );
}

/** What counts as one caller. An IPv6 subscriber holds a whole /64. */
export function networkOf(ip: string): string {
  if (!ip.includes(":") || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(":")
    : address.toString();
}
