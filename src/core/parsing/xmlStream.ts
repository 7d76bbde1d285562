import { XMLParser, type MatcherView, type X2jOptions } from 'fast-xml-parser';

import { TrackFileError } from './trackFileError';
import { matchDoctype, splitXml } from './xmlSlices';

export type XmlAttributes = Pick<MatcherView, 'getAttrValue'>;

/** Names have no namespace prefix. The root element has depth 1. */
export interface XmlHandler {
  /** `attributes` is valid only during the call. */
  openElement(name: string, depth: number, attributes: XmlAttributes): void;
  /** An element's text may arrive in several pieces. */
  addText(elementName: string, text: string): void;
}

interface XmlStream {
  /** Parses the next piece of the document. Throws `TrackFileError` for malformed XML. */
  write(text: string): void;
  /** Returns the names of the elements that are still open, outermost first. */
  getOpenElements(): string[];
}

const SLICE_END_ELEMENT = 'senda-slice-end';
const MAX_TOKEN_LENGTH = 64 * 1024;
const MAX_DOCTYPE_LENGTH = 4096;
const NESTED_ENTITY = /<!ENTITY\s+\S+\s+(?:"[^"]*|'[^']*)&/;
const INDENTATION = />\s+</g;
/** A digit follows the colons of a time, but never that of a prefix. */
const NAMESPACE_SEPARATOR = /:\D/;

/** Matches each of the named elements whole, unless it contains an element of the same name. */
function createElementPattern(names: readonly string[]): RegExp {
  return new RegExp(`<(${names.join('|')})>[^<]*(?:<(?!/?\\1)[^<]*)*</\\1>`, 'g');
}

/** Returns the document type declaration in `prolog`, or '' when it declares no entities. */
function findEntityDeclarations(prolog: string): string {
  const doctype = matchDoctype(prolog.slice(prolog.indexOf('<!DOCTYPE')));
  if (!doctype?.includes('<!ENTITY')) return '';
  if (doctype.length > MAX_DOCTYPE_LENGTH || NESTED_ENTITY.test(doctype)) {
    throw new TrackFileError('malformed');
  }
  return doctype;
}

/**
 * Makes fast-xml-parser, which takes whole documents, read one in slices. Each slice is preceded
 * by the start tags of the open elements and followed by a marker element that reveals which are
 * open afterwards. No tree is built. The handler may not be told of `unusedElements`.
 */
export function createXmlStream(
  createHandler: (rootName: string) => XmlHandler,
  unusedElements: readonly string[],
): XmlStream {
  const unusedElementPattern = createElementPattern(unusedElements);
  let handler: XmlHandler | undefined;
  let openElements: string[] = [];
  let repeatedTagCount = 0;
  let entityDeclarations = '';
  let remainder = '';

  const options: X2jOptions = {
    // The matcher exposes the attributes even so, and the parser skips copying them into objects.
    ignoreAttributes: () => true,
    ignorePiTags: true,
    trimValues: false,
    strictReservedNames: false,
    preserveOrder: true,
    jPath: false,
    updateTag(name, pathOrMatcher) {
      const matcher = pathOrMatcher as MatcherView;
      if (repeatedTagCount > 0) repeatedTagCount -= 1;
      else if (name === SLICE_END_ELEMENT) openElements = matcher.toArray().slice(0, -1);
      else (handler ??= createHandler(name)).openElement(name, matcher.getDepth(), matcher);
      return false;
    },
    tagValueProcessor(name, text) {
      handler?.addText(name, text);
      return '';
    },
  };
  // `htmlEntities` also enables numeric character references.
  const fullParser = new XMLParser({ ...options, removeNSPrefix: true, htmlEntities: true });
  // Most slices have no entity and no prefix, and looking for them in every value is slow.
  const plainParser = new XMLParser({ ...options, processEntities: false });

  /** The parser's cost is per tag and per character, and recordings are mostly sensor data. */
  function removeUnusedMarkup(slice: string): string {
    // In a comment or CDATA section, text can look like markup.
    if (slice.includes('<!')) return slice;
    return slice.replace(unusedElementPattern, '').replace(INDENTATION, '><');
  }

  function parseSlice(slice: string): void {
    const startTags = openElements.map((name) => `<${name}>`).join('');
    const prefix = entityDeclarations + startTags;
    if (openElements.length === 0) entityDeclarations ||= findEntityDeclarations(slice);
    repeatedTagCount = openElements.length;
    const xml = `${prefix}${removeUnusedMarkup(slice)}<${SLICE_END_ELEMENT}/>`;
    const parser = xml.includes('&') || NAMESPACE_SEPARATOR.test(xml) ? fullParser : plainParser;
    try {
      parser.parse(xml);
    } catch (cause) {
      throw cause instanceof TrackFileError ? cause : new TrackFileError('malformed', { cause });
    }
  }

  return {
    write(text) {
      const split = splitXml(remainder + text);
      remainder = split.remainder;
      parseSlice(split.slice);
      if (remainder.length > MAX_TOKEN_LENGTH) throw new TrackFileError('malformed');
    },
    getOpenElements: () => openElements,
  };
}
