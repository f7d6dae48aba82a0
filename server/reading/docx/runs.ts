// The words of one paragraph, as Word shows them with every change accepted.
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
import type { Look, Styles } from "./styles";

/** Stands before a note's number, which a quote may leave out. It has no width. */
export const NOTE_MARK = "\u2060";

const CHARACTERS = new Map([
  ["tab", "\t"],
  ["ptab", "\t"],
  ["br", "\n"],
  ["cr", "\n"],
  ["noBreakHyphen", "-"],
]);

export interface RunContext {
  styles: Styles;
  /** Gives the note its number. */
  onNote(reference: XmlNode): string;
  onTextBox(content: XmlNode): void;
  /** Something is shown whose words or state we cannot read. */
  onUnreadable(): void;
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

/** A check box control shows its state, whichever sign it is drawn with. */
function withCheckBox(node: XmlNode, text: string): string {
  const box = node.name === "sdt" && child(node, "sdtPr", "checkbox");
  return box && text ? tickBox(switchAt(box, "checked") ?? false) : text;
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
        descendants(item, "txbxContent").forEach(context.onTextBox);
        if (!child(item, "control")) return "";
        context.onUnreadable();
        return UNREAD;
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
    if (node.name === "r")
      return runText(
        node,
        context.styles.ofRun(paragraphLook, child(node, "rPr")),
      );
    return withCheckBox(node, contentOf(node).map(textOf).join(""));
  }

  return textOf(paragraph);
}
