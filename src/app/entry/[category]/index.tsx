export { CategoryScreen as default } from '@/features/search/category-screen';
