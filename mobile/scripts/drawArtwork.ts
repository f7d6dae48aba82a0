import colors from "@bidcheck/contract/colors.json";
import sharp, { type Sharp } from "sharp";
import { MARK } from "@/constants/mark";

function draw(page: string, ink: string, margin: number): Sharp {
  const side = 96 + 2 * margin;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${-margin} ${-margin} ${side} ${side}">
      <path d="${MARK.page}" fill="${page}"/>
      <path d="${MARK.fold}" fill="${ink}" opacity="0.35"/>
      <path d="${MARK.strokes}" fill="none" stroke="${ink}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`),
  );
}

// The App Store refuses an icon with an alpha channel.
void draw(colors.paper, colors.accent, 10)
  .flatten({ background: colors.accent })
  .toFile("assets/icon.png");
void draw(colors.accent, colors.paper, 0).toFile("assets/splash.png");
