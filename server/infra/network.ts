import { isIPv4 } from "node:net";
import ipaddr from "ipaddr.js";
import { CallerGone } from "./errors";

type Address = ipaddr.IPv4 | ipaddr.IPv6;

/** Some proxies add the port in X-Forwarded-For: 192.0.2.1:5000, [2001:db8::1]:5000. */
function parseAddress(written?: string): Address | undefined {
  // Node no longer knows the address of a connection that was reset.
  if (written === undefined) throw new CallerGone();
  const bare = ipaddr.isValid(written)
    ? written
    : written.replace(/:\d+$/, "").replace(/^\[|\]$/g, "");
  return ipaddr.isValid(bare) ? ipaddr.process(bare) : undefined;
}

export function isLoopback(host: string): boolean {
  return host === "localhost" || parseAddress(host)?.range() === "loopback";
}

/** What counts as one caller. An IPv6 subscriber holds a whole /64, and all that is no address is one. */
export function networkOf(ip: string): string {
  if (isIPv4(ip)) return ip;
  const address = parseAddress(ip);
  if (!address) return "unknown";
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, 4).join(":")
    : address.toString();
}

/** Whether a hop of X-Forwarded-For is one of the operator's proxies, given by number or by address. */
export function proxyTest(
  proxies: number | string[],
): false | ((written: string, hop: number) => boolean) {
  if (typeof proxies === "number")
    return proxies > 0 && ((_written, hop) => hop < proxies);
  const ranges = proxies.map((entry): [Address, number] => {
    if (entry.includes("/")) return ipaddr.parseCIDR(entry);
    const address = ipaddr.process(entry);
    return [address, address.toByteArray().length * 8];
  });
  return (written) => {
    const address = parseAddress(written);
    return ranges.some(
      (range) => address?.kind() === range[0].kind() && address.match(range),
    );
  };
}
