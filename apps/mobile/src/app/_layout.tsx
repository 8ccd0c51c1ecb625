import '../../global.css';

export { AppFrame as default } from '@/features/navigation/components/AppFrame';
