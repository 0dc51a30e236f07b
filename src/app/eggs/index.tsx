export { EggsScreen as default } from '@/features/eggs/eggs-screen';
