interface XmlSplit {
  /** Ends between two tokens, so that an XML parser accepts it. */
  slice: string;
  /** Goes in front of the text that follows. */
  remainder: string;
}

const SECTION_START = /<!--|<!\[CDATA\[|<\?|<!DOCTYPE/g;
const TERMINATOR_BY_SECTION_START: Record<string, string> = {
  '<!--': '-->',
  '<![CDATA[': ']]>',
  '<?': '?>',
};
const COMPLETE_TAG = /^<[^"'>]*(?:(?:"[^"]*"|'[^']*')[^"'>]*)*>/;
const INCOMPLETE_ENTITY = /&[#\w]{0,32}$/;
const DOCTYPE = /^<!DOCTYPE[^[>]*(?:\[[^]*?\]\s*)?>/;

/** Returns the document type declaration that `text` starts with, if it is complete. */
export function matchDoctype(text: string): string | undefined {
  return DOCTYPE.exec(text)?.[0];
}

/** Returns the index after the section that `opener` starts at `startIndex`, or -1 if it is open. */
function findSectionEnd(text: string, startIndex: number, opener: string): number {
  const terminator = TERMINATOR_BY_SECTION_START[opener];
  if (terminator === undefined) {
    const doctype = matchDoctype(text.slice(startIndex));
    return doctype === undefined ? -1 : startIndex + doctype.length;
  }
  const terminatorIndex = text.indexOf(terminator, startIndex + opener.length);
  return terminatorIndex === -1 ? -1 : terminatorIndex + terminator.length;
}

function splitAt(text: string, index: number): XmlSplit {
  return { slice: text.slice(0, index), remainder: text.slice(index) };
}

/** A comment or CDATA section can be megabytes long, so it is closed here and opened again. */
function splitOpenSection(text: string, startIndex: number, opener: string): XmlSplit {
  // The last two characters may be the start of the terminator.
  const cutIndex = text.length - 2;
  const isDivisible = opener === '<!--' || opener === '<![CDATA[';
  if (!isDivisible || cutIndex <= startIndex + opener.length) return splitAt(text, startIndex);
  return {
    slice: text.slice(0, cutIndex) + TERMINATOR_BY_SECTION_START[opener],
    remainder: opener + text.slice(cutIndex),
  };
}

/** Separates the incomplete token at the end of `text` from everything before it. */
export function splitXml(text: string): XmlSplit {
  let lastSectionEnd = 0;
  for (const { 0: opener, index } of text.matchAll(SECTION_START)) {
    if (index < lastSectionEnd) continue;
    lastSectionEnd = findSectionEnd(text, index, opener);
    if (lastSectionEnd === -1) return splitOpenSection(text, index, opener);
  }
  const lastTagIndex = text.lastIndexOf('<');
  const tailIndex = Math.max(lastTagIndex, lastSectionEnd);
  const tail = text.slice(tailIndex);
  if (tail.startsWith('<') && !COMPLETE_TAG.test(tail)) return splitAt(text, tailIndex);
  return splitAt(text, text.length - (INCOMPLETE_ENTITY.exec(tail)?.[0].length ?? 0));
}
