import type { FeatureCollection } from 'geojson';

import type { LatLon } from '@core/geo/coordinates';
import type { PreparedTrack } from '@core/track/preparedTrack';
import { getTrackPosition } from '@core/track/trackQueries';

import { createFeatureCollection, createLineFeature, EMPTY_COLLECTION } from './geoJson';

const MIN_SECTION_LENGTH_M = 1000;
const MAX_SECTION_COUNT = 400;

/**
 * A run of the drawn line. A layer filter colours the sections ahead of the user, so a fix never
 * resends the track: only the remainder of the current section is rebuilt.
 */
export interface LineSection {
  startM: number;
  endM: number;
  pointIndices: number[];
}

export function splitLineIntoSections(track: PreparedTrack): LineSection[] {
  const { cumDistM } = track.geometry;
  const sectionLengthM = Math.max(MIN_SECTION_LENGTH_M, track.distanceM / MAX_SECTION_COUNT);
  const sections: LineSection[] = [];
  for (const segmentIndices of track.lineIndices) {
    let firstOffset = 0;
    for (let offset = 1; offset < segmentIndices.length; offset += 1) {
      const startM = cumDistM[segmentIndices[firstOffset]!]!;
      const endM = cumDistM[segmentIndices[offset]!]!;
      if (endM - startM >= sectionLengthM || offset === segmentIndices.length - 1) {
        sections.push({
          startM,
          endM,
          pointIndices: segmentIndices.slice(firstOffset, offset + 1),
        });
        firstOffset = offset;
      }
    }
  }
  return sections;
}

export function getLinePositions({ geometry }: PreparedTrack, pointIndices: number[]): LatLon[] {
  return pointIndices.map((index) => ({ lat: geometry.lats[index]!, lon: geometry.lons[index]! }));
}

export function buildTrackSource(track: PreparedTrack, sections: LineSection[]): FeatureCollection {
  return createFeatureCollection(
    sections.map(({ pointIndices }, sectionIndex) =>
      createLineFeature(getLinePositions(track, pointIndices), { sectionIndex }),
    ),
  );
}

/** Returns the index of the first section that has not been entered at `progressM`. */
export function getNextSectionIndex(sections: LineSection[], progressM: number): number {
  const sectionIndex = sections.findIndex((section) => section.startM >= progressM);
  return sectionIndex === -1 ? sections.length : sectionIndex;
}

/** Returns the line from `progressM` to the end of the section that contains it. */
export function buildSectionRemainderSource(
  track: PreparedTrack,
  sections: LineSection[],
  progressM: number,
): FeatureCollection {
  const section = sections[getNextSectionIndex(sections, progressM) - 1];
  if (!section || progressM >= section.endM) return EMPTY_COLLECTION;
  const { cumDistM } = track.geometry;
  const remainingIndices = section.pointIndices.filter((index) => cumDistM[index]! > progressM);
  return createFeatureCollection([
    createLineFeature([
      getTrackPosition(track, progressM),
      ...getLinePositions(track, remainingIndices),
    ]),
  ]);
}
