export { TrackExploreScreen as default } from '@features/trackDetail/TrackExploreScreen';
