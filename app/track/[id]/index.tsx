export { TrackDetailScreen as default } from '@features/trackDetail/TrackDetailScreen';
