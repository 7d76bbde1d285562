import type { SourceFormat } from '@core/track/track';
import type { IndexRange } from '@core/track/trackGeometry';

import { ELEMENT_ROLES, type ElementRole, type PointField } from './elementRoles';
import {
  isValidPosition,
  parseDecimal,
  parseElevationM,
  parseName,
  parseTimeMs,
} from './fieldValues';
import {
  appendPoint,
  createPointColumns,
  type DocumentPart,
  type TrackDocument,
} from './trackDocument';
import type { XmlAttributes, XmlHandler } from './xmlStream';

export interface DocumentBuilder extends XmlHandler {
  /** Returns the document. `openElements` are those that the input left open. */
  finish(openElements: string[]): TrackDocument;
}

type Fields = Partial<Record<PointField, string>>;

interface OpenPoint extends Record<PointField, string> {
  isWaypoint: boolean;
  depth: number;
}

const MAX_FIELD_LENGTH = 4096;

/** Collects the parts, points and waypoints of a document from its XML events. */
export function createDocumentBuilder(sourceFormat: SourceFormat): DocumentBuilder {
  const rolesByName = ELEMENT_ROLES[sourceFormat];
  const points = createPointColumns();
  const document: TrackDocument = {
    sourceFormat,
    name: '',
    parts: [],
    points,
    waypoints: [],
    skippedPointCount: 0,
    isTruncated: false,
  };
  const rolesByDepth: (ElementRole | undefined)[] = [];
  let part: DocumentPart | null = null;
  let segment: IndexRange | null = null;
  let point: OpenPoint | null = null;
  // The text of the element `fieldElementName` is appended to `fieldOwner[field]`.
  let fieldOwner: Fields | null = null;
  let field: PointField = 'name';
  let fieldElementName = '';

  function startPart(kind: DocumentPart['kind']): DocumentPart {
    part = { kind, name: '', segments: [] };
    segment = null;
    document.parts.push(part);
    return part;
  }

  function extendSegment(): void {
    if (segment === null) {
      const { segments } = part ?? startPart('track');
      segment = { start: points.count - 1, end: points.count };
      segments.push(segment);
    }
    segment.end = points.count;
  }

  function closePoint(closedPoint: OpenPoint): void {
    point = null;
    const lat = parseDecimal(closedPoint.lat);
    const lon = parseDecimal(closedPoint.lon);
    const elevationM = parseElevationM(closedPoint.elevation);
    if (!isValidPosition(lat, lon)) {
      if (!closedPoint.isWaypoint) document.skippedPointCount += 1;
    } else if (closedPoint.isWaypoint) {
      document.waypoints.push({
        lat,
        lon,
        name: parseName(closedPoint.name),
        eleM: Number.isNaN(elevationM) ? null : elevationM,
        symbol: parseName(closedPoint.symbol) || parseName(closedPoint.type),
      });
    } else {
      appendPoint(points, lat, lon, elevationM, parseTimeMs(closedPoint.time));
      extendSegment();
    }
  }

  function openPoint(isWaypoint: boolean, depth: number, attributes: XmlAttributes): void {
    point = {
      isWaypoint,
      depth,
      lat: attributes.getAttrValue('lat') ?? '',
      lon: attributes.getAttrValue('lon') ?? '',
      elevation: '',
      time: '',
      name: '',
      symbol: '',
      type: '',
    };
  }

  /** A field belongs to its direct parent, so that an author's name is not the track's. */
  function findFieldOwner(role: PointField, parentRole: ElementRole | undefined): Fields | null {
    switch (parentRole) {
      case 'point':
      case 'position':
      case 'waypoint':
        return point;
      case 'track':
        return role === 'name' && sourceFormat === 'gpx' ? part : null;
      case 'route':
        return role === 'name' ? part : null;
      case 'metadata':
        return role === 'name' ? document : null;
      default:
        return null;
    }
  }

  return {
    openElement(name, depth, attributes) {
      const parentRole = rolesByDepth[depth - 1];
      const role = parentRole === 'extensions' ? parentRole : rolesByName.get(name);
      rolesByDepth[depth] = role;
      fieldOwner = null;
      if (point !== null && depth <= point.depth) closePoint(point);

      switch (role) {
        case 'elevation':
        case 'time':
        case 'lat':
        case 'lon':
        case 'name':
        case 'symbol':
        case 'type': {
          const owner = findFieldOwner(role, parentRole);
          // The first of repeated elements wins.
          fieldOwner = owner?.[role] ? null : owner;
          field = role;
          fieldElementName = name;
          break;
        }
        case 'point':
        case 'waypoint':
          // A point inside a point means that an end tag is missing.
          if (point !== null) closePoint(point);
          openPoint(role === 'waypoint', depth, attributes);
          break;
        case 'segment':
          segment = null;
          break;
        case 'track':
        case 'route':
          if (point !== null) closePoint(point);
          startPart(role);
          break;
      }
    },
    addText(elementName, text) {
      if (fieldOwner === null || elementName !== fieldElementName) return;
      const previousText = fieldOwner[field]!;
      if (previousText.length < MAX_FIELD_LENGTH) fieldOwner[field] = previousText + text;
    },
    finish(openElements) {
      // A point that is still open may have lost digits, so it is left out.
      if (point !== null && openElements.length < point.depth) closePoint(point);
      document.isTruncated = openElements.length > 0;
      return document;
    },
  };
}
