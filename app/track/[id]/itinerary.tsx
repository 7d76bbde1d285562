export { ItineraryScreen as default } from '@features/trackDetail/ItineraryScreen';
