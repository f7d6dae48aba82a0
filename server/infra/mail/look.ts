import { WORDS } from "@bidcheck/catalogue/server";
import { CODE_LENGTH, colors } from "@bidcheck/contract";
import type { Mail, Sender } from "./types";

function footerOf(
  { language }: Mail,
  { providerName, supportEmail }: Sender,
): string[] {
  const { support, mail } = WORDS[language];
  return [
    ...(providerName ? [support.providedBy({ name: providerName })] : []),
    ...(supportEmail ? [mail.writeTo({ address: supportEmail })] : []),
  ];
}

function buttonOf(
  { link }: Mail,
  { publicUrl }: Sender,
): { label: string; url: string } | undefined {
  return link && publicUrl
    ? { label: link.label, url: publicUrl + link.path }
    : undefined;
}

export function textOf(mail: Mail, sender: Sender): string {
  const button = buttonOf(mail, sender);
  const footer = footerOf(mail, sender);
  const blocks = [
    mail.title,
    mail.code,
    ...mail.paragraphs,
    button && `${button.label}\n${button.url}`,
    footer.length > 0 && ["-- ", ...footer].join("\n"),
  ];
  return `${blocks.filter(Boolean).join("\n\n")}\n`;
}

function escaped(text: string): string {
  return text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

// Styles are inline and `lang` is repeated, since mail programs drop all but the body.
// Lines stay under 77 characters, so that an English code mail needs no transfer encoding.
export function htmlOf(mail: Mail, sender: Sender): string {
  const button = buttonOf(mail, sender);
  const isLongCode = (mail.code?.length ?? 0) > CODE_LENGTH;
  const card = [
    `<h1 style="margin:0;font-size:22px;line-height:1.3">
${escaped(mail.title ?? mail.subject)}</h1>`,
    // One run of digits next to the word "code", which is what iOS offers for autofill.
    mail.code &&
      `<p style="margin:16px 0 0;padding:14px;border-radius:16px;
background:${colors.canvas};font-size:${isLongCode ? 22 : 34}px;font-weight:700;
letter-spacing:${isLongCode ? 1 : 6}px;text-align:center">${escaped(mail.code)}</p>`,
    ...mail.paragraphs.map(
      (paragraph) => `<p style="margin:16px 0 0">\n${escaped(paragraph)}</p>`,
    ),
    button &&
      `<a href="${escaped(button.url)}"
style="display:block;margin-top:24px;padding:14px;border-radius:16px;
background:${colors.accent};color:${colors.paper};font-weight:700;
text-align:center;text-decoration:none">${escaped(button.label)}</a>`,
  ];
  return `<!doctype html>
<html lang="${mail.language}">
<meta name="viewport" content="width=device-width">
<body style="margin:0;background:${colors.canvas}">
<div lang="${mail.language}"
style="max-width:480px;margin:auto;padding:24px 16px;color:${colors.ink};
font:16px/1.5 Inter,-apple-system,Arial,sans-serif;word-break:break-word">
<p style="margin:0 8px 16px;font-size:18px;font-weight:700;color:${colors.accent}">
Bid Checker</p>
<div style="padding:24px;border-radius:24px;background:${colors.paper}">
${card.filter(Boolean).join("\n")}
</div>
<p style="margin:16px 8px 0;font-size:14px;color:${colors.muted}">
${footerOf(mail, sender).map(escaped).join("<br>\n")}</p>
</div>
</body>
</html>`;
}
