export { EntryScreen as default } from '@/features/entry/entry-screen';
