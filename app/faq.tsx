export { FaqScreen as default } from '@features/faq/FaqScreen';
