export { MissingScreen as default } from '@/components/shell/missing-screen';
