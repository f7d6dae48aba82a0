// The words of one paragraph, as Word shows them with every change accepted.
import {
  BLACK,
  BLANK,
  type Colour,
  coverOf,
  UNKNOWN_GROUND,
  WHITE,
} from "../office/colours";
import { raised, shownIn, styled, tickBox } from "../office/symbols";
import {
  attribute,
  child,
  children,
  descendants,
  switchAt,
  valueAt,
  type XmlNode,
} from "../office/xml";
import { UNREAD } from "../quotes/symbols";
import type { ShowsOwnText } from "./boundData";
import { fillOf, liesBehindText } from "./colours";
import { equationText } from "./equations";
import type { Look, Styles } from "./styles";

/** Stands before a note's number, which a quote may leave out. It has no width. */
export const NOTE_MARK = "\u2060";

/** Stands for white words on the bare page, until it is known whether a picture may lie behind them. XML cannot hold it. */
export const WHITE_WORDS = "\uffff";

const CHARACTERS = new Map([
  ["tab", "\t"],
  ["ptab", "\t"],
  ["br", "\n"],
  ["cr", "\n"],
  ["noBreakHyphen", "-"],
]);

export interface RunContext {
  styles: Styles;
  showsOwnText: ShowsOwnText;
  /** Gives the note its number. */
  onNote(reference: XmlNode): string;
  onTextBox(content: XmlNode, ground: Colour): void;
  /** A picture or a shape lies behind the text. */
  onBackdrop(): void;
}

function characterAt(hex: string | undefined): string {
  const code = Number.parseInt(hex ?? "", 16);
  return code > 0 && code <= 0x10ffff ? String.fromCodePoint(code) : "";
}

/** What an old-style form field shows in place of a result. */
function formFieldText(field: XmlNode | undefined): string {
  const box = child(field, "checkBox");
  if (box)
    return tickBox(
      switchAt(box, "checked") ?? switchAt(box, "default") ?? false,
    );
  const list = child(field, "ddList");
  const chosen = Number(
    valueAt(list, "result") ?? valueAt(list, "default") ?? 0,
  );
  return valueAt(children(list, "listEntry")[chosen]) ?? "";
}

function controlText(
  node: XmlNode,
  text: string,
  { showsOwnText }: RunContext,
): string {
  const control = child(node, "sdtPr");
  if (!showsOwnText(node)) return UNREAD;
  // A check box shows its state, whichever sign it is drawn with.
  const box = child(control, "checkbox");
  return box && text.replaceAll(WHITE_WORDS, "").trim()
    ? tickBox(switchAt(box, "checked") ?? false)
    : text;
}

/** What is seen of the text in its colour. */
export function inked(text: string, look: Look): string {
  // The automatic colour stands out from any shading, but not from a highlight.
  const ink = look.ink || (look.highlight && BLACK);
  if (!ink || !text.trim()) return text;
  const ground = look.highlight || look.shading || look.ground;
  const cover = coverOf(ink, ground || WHITE);
  return cover === BLANK && !ground ? WHITE_WORDS : (cover ?? text);
}

/** Without the elements that hold properties. */
function contentOf(node: XmlNode): XmlNode[] {
  return node.children.filter(({ name }) => !name.endsWith("Pr"));
}

export function paragraphText(
  paragraph: XmlNode,
  paragraphLook: Look,
  context: RunContext,
): string {
  // For each open field, whether its instruction has ended and its result begun.
  const fields: boolean[] = [];
  let instructions = 0;

  function passField(mark: XmlNode): string {
    const type = attribute(mark, "fldCharType");
    if (type === "begin") {
      fields.push(false);
      return instructions++ === 0 ? formFieldText(child(mark, "ffData")) : "";
    }
    if (fields.pop() === false) instructions--;
    if (type === "separate") fields.push(true);
    return "";
  }

  function itemText(item: XmlNode, look: Look): string {
    if (item.name === "fldChar") {
      const text = passField(item);
      return look.hidden ? "" : text;
    }
    if (look.hidden || instructions > 0) return "";
    switch (item.name) {
      case "t":
        return styled(item.text, look);
      case "sym":
        return shownIn(
          attribute(item, "font"),
          characterAt(attribute(item, "char")),
        );
      case "symEx":
        return characterAt(attribute(item, "char"));
      case "footnoteReference":
      case "endnoteReference":
        return NOTE_MARK + raised(context.onNote(item));
      case "drawing":
      case "pict":
      case "object":
        if (liesBehindText(item)) context.onBackdrop();
        for (const shape of descendants(item, "wsp", "txbxContent"))
          if (shape.name === "txbxContent")
            context.onTextBox(shape, UNKNOWN_GROUND);
          else
            for (const content of descendants(shape, "txbxContent"))
              context.onTextBox(content, fillOf(shape));
        return child(item, "control") ? UNREAD : "";
      default:
        return CHARACTERS.get(item.name) ?? runText(item, look);
    }
  }

  function runText(run: XmlNode, look: Look): string {
    return contentOf(run)
      .map((item) => itemText(item, look))
      .join("");
  }

  /** Runs lie in links, fields, insertions and controls, at any depth. */
  function textOf(node: XmlNode): string {
    if (node.name === "r") {
      // In an equation, the run's mathematical properties come first, under the same name.
      const formatting = children(node, "rPr").at(-1);
      const look = context.styles.ofRun(paragraphLook, formatting);
      return inked(runText(node, look), look);
    }
    const text =
      equationText(node, textOf) ?? contentOf(node).map(textOf).join("");
    return node.name === "sdt" ? controlText(node, text, context) : text;
  }

  return textOf(paragraph);
}
