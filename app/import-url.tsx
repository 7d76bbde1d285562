export { ImportUrlScreen as default } from '@features/import/ImportUrlScreen';
