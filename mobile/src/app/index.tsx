export { StartScreen as default } from '@/components/shell/start-screen';
