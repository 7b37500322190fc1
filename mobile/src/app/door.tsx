export { DoorScreen as default } from '@/components/door/door-screen';
