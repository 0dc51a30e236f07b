export { CreatureScreen as default } from '@/features/creature/creature-screen';
