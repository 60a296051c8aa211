import type { ZoneContact } from '@vencejo/core';
import { compile } from 'html-to-text';

const EMAIL_ADDRESS = /\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;
/** A Spanish number. The lookarounds exclude digits within coordinates, references and URLs. */
const PHONE_NUMBER = /(?<![\w+=])(?:(?:\+|00)34[ -]?)?[6-9](?:[ .-]?\d){8}(?!\w)/g;
/** The closing quote is required: a message can be cut off in the middle of a URL. */
const LINK_TARGET = /(?<=href\s{0,3}=\s{0,3}['"]\s{0,3})https?:\/\/[^'"\s<>]+(?=\s*['"])/gi;
const PLAIN_URL = /https?:\/\/[^\s;'"<>]*[^\s;'"<>.,)]/gi;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

export function convertHtmlToText(html: string): string {
  return convertHtml(html)
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ (?=[.,;](?:\s|$))|^ | $|^\.$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function toContacts(kind: ZoneContact['kind'], values: string[]): ZoneContact[] {
  return [...new Set(values)].map(value => ({ kind, value }));
}

/** The addresses, numbers and URLs in `text`, and the http(s) link targets in `html`. */
export function findContacts(text: string, html = ''): ZoneContact[] {
  const emailAddresses = (text.match(EMAIL_ADDRESS) ?? []).map(address => address.toLowerCase());
  const phoneNumbers = (text.replace(PLAIN_URL, '').match(PHONE_NUMBER) ?? []).map(number =>
    number.replace(/\D/g, '').replace(/\d*(\d{3})(\d{3})(\d{3})/, '+34 $1 $2 $3'),
  );
  const linkTargets = (html.match(LINK_TARGET) ?? []).map(url => url.replaceAll('&amp;', '&'));
  return [
    ...toContacts('email', emailAddresses),
    ...toContacts('phone', phoneNumbers),
    ...toContacts('link', [...linkTargets, ...(text.match(PLAIN_URL) ?? [])]),
  ];
}
