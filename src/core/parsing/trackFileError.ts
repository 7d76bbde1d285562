export type TrackFileErrorCode =
  | 'webPage'
  | 'onlyWaypoints'
  | 'noPositions'
  | 'fitFile'
  | 'kmlFile'
  | 'archive'
  | 'tooFewPoints'
  | 'emptyFile'
  | 'cutShort'
  | 'malformed'
  | 'unknownFormat'
  | 'tooLarge';

/** The refusal of a file because of its content. */
export class TrackFileError extends Error {
  readonly code: TrackFileErrorCode;

  constructor(code: TrackFileErrorCode, options?: ErrorOptions) {
    super(`The file is not a valid track: code=${code}.`, options);
    this.code = code;
  }
}
