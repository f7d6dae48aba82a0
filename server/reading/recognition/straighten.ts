import { heightOf, type Rect } from "../quotes/page";
import { type Blot, blotsOf } from "./blots";
import { type Grey, imageOf, toGrey, WHITE } from "./grey";

export interface Point {
  x: number;
  y: number;
}

/** A page with level lines and letters of a known size. It may still be upside down. */
export interface Straightened {
  picture: Grey;
  /** The height of a small letter, in pixels. */
  letterHeight: number;
  /** The middle of each letter. */
  letters: Point[];
  /** It was made by turning the page a quarter clockwise. */
  isSideways: boolean;
  /** Where a pixel lies on the page as it is shown, in fractions of that. */
  onPage(column: number, row: number): Point;
}

interface View {
  /** Clockwise, in radians. */
  angle: number;
  /** How the lines fan out to the right, as in a photo taken from one side. */
  taper: number;
}

const MIN_LETTER_PIXELS = 5;
/** Of the picture's long side. */
const MAX_LETTER_SHARE = 0.2;
const MAX_LETTERS = 6000;
const LEVELLING_SAMPLES = 1000;
const NEIGHBOUR_SAMPLES = 200;
const MAX_SKEW_DEGREES = 25;
const MAX_TAPER = 0.3;
const ROWS = 4096;
/** In letter heights. */
const MARGIN = 4;
/** Beyond this, taking each pixel from its four neighbours would blur or skip strokes. */
const MAX_PLAIN_SCALING = 1.25;
const MAX_SMOOTH_ENLARGEMENT = 1.5;
/** Bounds the time and memory of a pass. */
const MAX_PIXELS = 14_000_000;

export function sampleOf<T>(items: T[], count: number): T[] {
  const stride = Math.ceil(items.length / count);
  return items.filter((_, index) => index % stride === 0);
}

export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
}

export function middleOf({ left, top, right, bottom }: Rect): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

function lettersIn(picture: Grey): Blot[] {
  const maxSide = Math.max(picture.width, picture.height) * MAX_LETTER_SHARE;
  const letters = blotsOf(picture).filter(
    ({ left, top, right, bottom, ink }) => {
      const [short = 0, long = 0] = [right - left, bottom - top].sort(
        (a, b) => a - b,
      );
      return (
        short >= MIN_LETTER_PIXELS &&
        long <= Math.min(maxSide, short * 4) &&
        ink >= (short * long) / 5
      );
    },
  );
  return sampleOf(letters, MAX_LETTERS);
}

/** A letter's nearest neighbour is the next one in its word. */
function runsSideways(letters: Point[]): boolean {
  let votes = 0;
  for (const letter of sampleOf(letters, NEIGHBOUR_SAMPLES)) {
    let nearest = Number.POSITIVE_INFINITY;
    let vote = 0;
    for (const other of letters) {
      const [dx, dy] = [(other.x - letter.x) ** 2, (other.y - letter.y) ** 2];
      if (other === letter || dx + dy >= nearest) continue;
      nearest = dx + dy;
      vote = dy > dx ? 1 : -1;
    }
    votes += vote;
  }
  return votes > 0;
}

/** How closely the letters keep to rows when they are seen so. */
function crowding(
  letters: Point[],
  { angle, taper }: View,
  rowHeight: number,
): number {
  const rows = new Uint16Array(ROWS);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let pairs = 0;
  for (const { x, y } of letters) {
    const level = (x * sin + y * cos) / (1 + taper * (x * cos - y * sin));
    const row = Math.floor(level / rowHeight) & (ROWS - 1);
    pairs +=
      (rows.at(row - 1) ?? 0) + 2 * (rows[row] ?? 0) + (rows[row + 1] ?? 0);
    rows[row] = (rows[row] ?? 0) + 1;
  }
  return pairs;
}

/** 0, step, −step, 2 × step and so on, so that the smallest correction wins a tie. */
function steps(step: number, count: number): number[] {
  return Array.from(
    { length: 2 * count + 1 },
    (_, index) => Math.ceil(index / 2) * (index % 2 ? step : -step),
  );
}

/** Takes the letters from the picture's middle. */
function levellingView(
  letters: Point[],
  around: number,
  size: number,
  letterHeight: number,
): View {
  const bestOf = (views: View[]): View => {
    const scores = views.map((view) =>
      crowding(letters, view, letterHeight / 3),
    );
    return views[scores.indexOf(Math.max(...scores))] as View;
  };
  const near = (from: View, degrees: number[], tapers: number[]): View[] =>
    tapers.flatMap((taper) =>
      degrees.map((turn) => ({
        angle: from.angle + (turn * Math.PI) / 180,
        taper: from.taper + taper / size,
      })),
    );
  const turned = bestOf(
    near({ angle: around, taper: 0 }, steps(0.25, MAX_SKEW_DEGREES * 4), [0]),
  );
  const tapered = bestOf(
    near(turned, steps(0.25, 16), steps(MAX_TAPER / 12, 12)),
  );
  return bestOf(near(tapered, steps(0.05, 4), steps(MAX_TAPER / 48, 3)));
}

function resampled(
  source: Grey,
  width: number,
  height: number,
  sourceOf: (x: number, y: number) => Point,
): Grey {
  const pixels = new Uint8Array(width * height).fill(WHITE);
  const { pixels: from, width: stride } = source;
  for (let row = 0; row < height; row++) {
    // A row of the result is a straight line in the source.
    let { x, y } = sourceOf(0, row);
    const next = sourceOf(1, row);
    const [dx, dy] = [next.x - x, next.y - y];
    for (
      let place = row * width;
      place < (row + 1) * width;
      place++, x += dx, y += dy
    ) {
      if (x < 0 || y < 0 || x >= stride - 1 || y >= source.height - 1) continue;
      const at = (y | 0) * stride + (x | 0);
      const right = x - (x | 0);
      const upper = (from[at] ?? 0) * (1 - right) + (from[at + 1] ?? 0) * right;
      const lower =
        (from[at + stride] ?? 0) * (1 - right) +
        (from[at + stride + 1] ?? 0) * right;
      pixels[place] = upper + (lower - upper) * (y - (y | 0)) + 0.5;
    }
  }
  return { pixels, width, height };
}

/** Null for a picture without letters. */
export async function straighten(
  page: Grey,
  wantedHeight: number,
): Promise<Straightened | null> {
  const blots = lettersIn(page);
  if (blots.length === 0) return null;
  const middles = blots
    .map(middleOf)
    .map(({ x, y }) => ({ x: x - page.width / 2, y: y - page.height / 2 }));
  const isSideways = runsSideways(middles);
  const found = median(
    blots.map((blot) => (isSideways ? blot.right - blot.left : heightOf(blot))),
  );
  const { angle, taper } = levellingView(
    sampleOf(middles, LEVELLING_SAMPLES),
    isSideways ? Math.PI / 2 : 0,
    Math.max(page.width, page.height),
    found,
  );
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];

  // Only the part with letters is kept, which spares Tesseract the margins.
  const level = middles.map(({ x, y }) => {
    const across = x * cos - y * sin;
    return { x: across, y: (x * sin + y * cos) / (1 + taper * across) };
  });
  const [xs, ys] = [level.map(({ x }) => x), level.map(({ y }) => y)];
  const margin = MARGIN * found;
  const [left, top] = [Math.min(...xs) - margin, Math.min(...ys) - margin];
  const [width, height] = [
    Math.max(...xs) + margin - left,
    Math.max(...ys) + margin - top,
  ];
  const scale = Math.min(
    wantedHeight / found,
    Math.sqrt(MAX_PIXELS / (width * height)),
  );
  const onPage = (column: number, row: number): Point => {
    const x = left + column / scale;
    const y = (top + row / scale) * (1 + taper * x);
    return {
      x: (x * cos + y * sin) / page.width + 0.5,
      y: (y * cos - x * sin) / page.height + 0.5,
    };
  };

  const source =
    Math.max(scale, 1 / scale) <= MAX_PLAIN_SCALING
      ? page
      : await toGrey(
          imageOf(page).resize(
            Math.ceil(page.width * Math.min(scale, MAX_SMOOTH_ENLARGEMENT)),
          ),
        );
  return {
    picture: resampled(
      source,
      Math.ceil(width * scale),
      Math.ceil(height * scale),
      (column, row) => {
        const { x, y } = onPage(column, row);
        return { x: x * source.width, y: y * source.height };
      },
    ),
    letterHeight: found * scale,
    letters: level.map(({ x, y }) => ({
      x: (x - left) * scale,
      y: (y - top) * scale,
    })),
    isSideways,
    onPage,
  };
}
