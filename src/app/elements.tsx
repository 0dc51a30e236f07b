export { ElementsScreen as default } from '@/features/elements/elements-screen';
